import type { Adapters, Cutout, CutoutErrorCode } from '@snipstow/core';
import canvasKitWasmUrl from 'canvaskit-wasm/bin/full/canvaskit.wasm?url';
import type { ImagingStandIns } from '../imaging';
import type { TemporaryFileServices } from '../temporaryFile';
import { loadCanvasKit } from '../wasm/loadCanvasKit';
import { applyLatency, type OptionsStore, type PreviewOptions } from './options';

interface Imaging extends ImagingStandIns {
  backgroundRemovalCutout: Cutout;
}

const CUTOUT_ERROR_CODES: Partial<Record<PreviewOptions['cutout'], CutoutErrorCode>> = {
  unsupported: 'cutoutUnsupported',
  downloading: 'cutoutModelDownloading',
  failing: 'cutoutFailed',
};

async function loadImaging(services: TemporaryFileServices): Promise<Imaging> {
  const [{ createBackgroundRemovalCutout, createImagingStandIns }, canvasKit] = await Promise.all([
    import('../imaging'),
    loadCanvasKit({ locateFile: () => canvasKitWasmUrl }),
  ]);
  return {
    ...createImagingStandIns({ ...services, canvasKit }),
    backgroundRemovalCutout: createBackgroundRemovalCutout({ ...services, canvasKit }),
  };
}

/** CanvasKit loads with the first photo, so that it does not delay the launch. */
export function createPreviewImaging(
  services: TemporaryFileServices,
  optionsStore: OptionsStore,
): Pick<Adapters, 'cutout' | 'imageProcessor' | 'thumbnailRenderer'> {
  let imagingPromise: Promise<Imaging> | undefined;

  function getImaging(): Promise<Imaging> {
    return (imagingPromise ??= loadImaging(services));
  }

  async function getCutout(): Promise<Cutout> {
    const { cutout, backgroundRemovalCutout } = await getImaging();
    await applyLatency(optionsStore, 'cutout');
    const mode = optionsStore.getState().cutout;
    if (mode === 'succeed' || mode === 'slow') return backgroundRemovalCutout;
    cutout.setSubjectCount(0);
    cutout.setErrorCode(CUTOUT_ERROR_CODES[mode] ?? null);
    return cutout;
  }

  return {
    cutout: {
      segment: async (path) => (await getCutout()).segment(path),
      segmentSubjects: async (path) => (await getCutout()).segmentSubjects(path),
    },
    imageProcessor: {
      getImageSize: async (path) => (await getImaging()).imageProcessor.getImageSize(path),
      encodeJpeg: async (...args) => (await getImaging()).imageProcessor.encodeJpeg(...args),
    },
    thumbnailRenderer: {
      renderToFile: async (...args) => (await getImaging()).thumbnailRenderer.renderToFile(...args),
    },
  };
}
