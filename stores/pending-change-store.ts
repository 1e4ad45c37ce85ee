import { syncClient } from '@/stores/sync/sync-client';

export const usePendingChangeStore = syncClient.queue.store;

export const { createRecord, updateRecord, actOnRecord, commentOnRecord, deleteRecord } = syncClient.recordCommands;

export const { replaceFailedChange, replaceFailedComment, retryChange, discardChanges, resolveField, keepAction } =
  syncClient.queueCommands;

export const { discardUnreadableEntry } = syncClient.queue;
