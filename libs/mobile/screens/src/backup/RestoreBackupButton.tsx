export function RestoreBackupButton(): null {
  return null;
}
