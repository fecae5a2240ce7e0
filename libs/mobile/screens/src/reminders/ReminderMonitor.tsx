export function ReminderMonitor(): null {
  return null;
}
