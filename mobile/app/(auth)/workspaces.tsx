export { WorkspacesScreen as default } from '@/components/workspaces/WorkspacesScreen';
