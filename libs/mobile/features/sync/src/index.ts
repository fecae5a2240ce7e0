export * from './engine/createSyncEngine';
export { getPendingPrompt, type SyncFailure, type SyncPrompt } from './engine/syncState';
export * from './run/runSync';
export type { RunServices } from './run/syncRun';
export * from './SyncProvider';
