export function CapacityNotice(): null {
  return null;
}
