export * from './cloudFileRepository';
export * from './pushQueue';
export * from './skippedRecordRepository';
export * from './syncStateRepository';
