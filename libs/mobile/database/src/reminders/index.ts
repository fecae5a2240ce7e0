export * from './datedItems';
export * from './reminderRepository';
