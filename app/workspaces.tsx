export { WorkspaceListScreen as default } from '@/components/workspaces/workspace-list-screen';
