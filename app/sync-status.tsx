export { SyncStatusScreen as default } from '@/components/sync/sync-status-screen';
