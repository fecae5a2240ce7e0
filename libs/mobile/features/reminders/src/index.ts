export * from './hooks/permissionHooks';
export * from './hooks/reminderQueries';
export * from './hooks/useReminderScheduling';
export * from './reconcileReminders';
