export * from './hooks/permissionHooks';
export * from './hooks/reminderQueries';
export * from './hooks/useDateEntry';
export * from './hooks/useReminderScheduling';
export * from './reconcileReminders';
