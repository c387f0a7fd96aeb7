export { AdminWorkspaceScreen as default } from '@/components/adminAccess/AdminWorkspaceScreen';
