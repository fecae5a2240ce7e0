export { CaptureProvider } from './CaptureProvider';
export type { PhotoSource } from './capturePhotos';
export { createCaptureServices, type CaptureServices } from './captureServices';
