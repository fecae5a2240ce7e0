export function SyncRows(): null {
  return null;
}
