export type SyncParams = {
  PendingChanges: undefined;
};
