export function CaptureMonitor(): null {
  return null;
}
