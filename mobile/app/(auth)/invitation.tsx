export { InvitationLink as default } from '@/components/workspaces/InvitationLink';
