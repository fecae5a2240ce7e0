export { InsufficientSpaceError, InvalidFieldError } from './backupErrors';
export * from './backupFlow';
export { exportBackup, type ExportedBackup } from './export/exportBackup';
export { openBackup, type OpenedBackup } from './restore/openBackup';
export type { RestoreCounts } from './restore/planRestore';
export type { RestorePreview } from './restore/previewRestore';
export * from './restore/restoreBackup';
