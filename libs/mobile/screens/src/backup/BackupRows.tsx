export function BackupRows(): null {
  return null;
}
