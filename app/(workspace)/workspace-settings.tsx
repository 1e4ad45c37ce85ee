export { WorkspaceSettingsScreen as default } from '@/components/workspaces/workspace-settings-screen';
