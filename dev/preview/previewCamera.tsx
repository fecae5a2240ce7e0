import { useStore } from 'zustand';
import { createFakeCamera, type FakeCamera } from '../fakeCamera';
import { CAMERA_PHOTO_NAMES } from '../samples/sampleImages';
import type { TemporaryFileServices } from '../temporaryFile';
import { fetchSampleImage } from './fetchSampleImage';
import type { OptionsStore } from './options';

/** Each shot returns the photo in the viewfinder, which then shows the next one. */
export function createPreviewCamera(
  services: TemporaryFileServices,
  optionsStore: OptionsStore,
): FakeCamera {
  function Viewfinder(): React.JSX.Element {
    const photoName = useStore(optionsStore, (options) => options.cameraPhoto);
    return <img className="viewfinder" src={`/${photoName}.jpg`} alt="" />;
  }

  async function getNextPhoto(): Promise<Uint8Array> {
    const { cameraPhoto } = optionsStore.getState();
    const bytes = await fetchSampleImage(`${cameraPhoto}.jpg`);
    const nextPhoto = CAMERA_PHOTO_NAMES[CAMERA_PHOTO_NAMES.indexOf(cameraPhoto) + 1];
    optionsStore.setState({ cameraPhoto: nextPhoto ?? CAMERA_PHOTO_NAMES[0] });
    return bytes;
  }

  const camera = createFakeCamera(services, { getNextPhoto, Viewfinder });
  return {
    ...camera,
    async requestPermission() {
      const status = await camera.requestPermission();
      if (optionsStore.getState().camera === 'notDetermined') {
        optionsStore.setState({ camera: status });
      }
      return status;
    },
  };
}
