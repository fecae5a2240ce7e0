import type { CanvasKit, CanvasKitInitOptions } from 'canvaskit-wasm';

declare global {
  // The Jest environment presets this global.
  var canvasKitPromise: Promise<CanvasKit> | undefined;
}

/** Loads the full build, which has the JPEG encoder. A browser must pass `locateFile`. */
export function loadCanvasKit(options?: CanvasKitInitOptions): Promise<CanvasKit> {
  globalThis.canvasKitPromise ??= import('canvaskit-wasm/full').then((module) =>
    module.default(options),
  );
  return globalThis.canvasKitPromise;
}
