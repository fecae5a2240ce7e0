import { PhotoError, type PhotoLibrary } from '@snipstow/core';
import { launchImageLibrary } from 'react-native-image-picker';
import { toFilePath } from './fileUri';

async function pickPhotos(maxCount: number): Promise<string[]> {
  const {
    assets = [],
    errorCode,
    errorMessage,
  } = await launchImageLibrary({
    mediaType: 'photo',
    selectionLimit: maxCount,
    // Any other mode decodes each HEIC photo at full size before its dimensions are checked.
    assetRepresentationMode: 'current',
  });
  if (errorCode !== undefined) {
    throw new PhotoError('photoUnreadable', `picker errorCode ${errorCode}: ${errorMessage}`);
  }
  return assets.flatMap(({ uri }) => (uri === undefined ? [] : toFilePath(uri)));
}

export function createPhotoLibrary(): PhotoLibrary {
  return { pickPhotos };
}
