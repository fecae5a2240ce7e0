import type { ThumbnailStyle } from '@snipstow/core';
import { listImagePaths, type ItemImages } from '@snipstow/domain';
import { deleteImageFiles } from '@snipstow/feature-items';
import { useMutation } from '@tanstack/react-query';
import { Mutex } from 'async-mutex';
import { useEffect, useState } from 'react';
import type { PhotoSource } from '../capturePhotos';
import { useCaptureServices } from '../CaptureProvider';
import { importReplacementPhoto, restyleThumbnail, type ImageEdit } from '../editImages';

export interface ImageEditor extends ImageEdit {
  isChanged: boolean;
  isProcessing: boolean;
  error: Error | null;
  replacePhoto: (getPhotos: PhotoSource) => void;
  setStyle: (style: ThumbnailStyle) => void;
  /** Passes the changed images, or undefined, to `saveItem`, and keeps their files if it resolves. */
  saveImages: <Result>(saveItem: (images?: ItemImages) => Promise<Result>) => Promise<Result>;
}

type UnsavedEdit = ImageEdit & { hasNewPhoto: boolean };

/** Holds an item's changed images until Save. Files that are not saved are deleted on unmount. */
export function useImageEditor(storedImages: ItemImages): ImageEditor {
  const services = useCaptureServices();
  const [{ mutex, unsavedPaths }] = useState(() => ({
    mutex: new Mutex(),
    unsavedPaths: new Set<string>(),
  }));
  const [lastEdit, setLastEdit] = useState<UnsavedEdit>();
  // A new thumbnail of the stored photo is obsolete once sync has replaced that photo.
  const isCurrent = lastEdit?.hasNewPhoto || lastEdit?.images.photoPath === storedImages.photoPath;
  const edit = isCurrent ? lastEdit : undefined;
  const images = edit?.images ?? storedImages;
  const mutation = useMutation({
    mutationFn: (editImages: () => Promise<void>) => mutex.runExclusive(editImages),
    meta: { showsErrorInline: true },
  });

  useEffect(
    () => () => void mutex.runExclusive(() => deleteImageFiles(services, [...unsavedPaths])),
    [services, mutex, unsavedPaths],
  );

  async function replacePhoto(getPhotos: PhotoSource): Promise<void> {
    const [temporaryPath] = await getPhotos(1);
    if (temporaryPath === undefined) return;
    const result = await importReplacementPhoto(services, temporaryPath);
    for (const imagePath of listImagePaths(result.images)) unsavedPaths.add(imagePath);
    setLastEdit({ ...result, hasNewPhoto: true });
  }

  async function setStyle(style: ThumbnailStyle): Promise<void> {
    const result = await restyleThumbnail(services, images.photoPath, style);
    if (result.images.thumbPath !== null) unsavedPaths.add(result.images.thumbPath);
    setLastEdit({ ...result, hasNewPhoto: edit?.hasNewPhoto ?? false });
  }

  return {
    images,
    fallbackReason: edit?.fallbackReason ?? null,
    isChanged: edit !== undefined,
    isProcessing: mutation.isPending,
    error: mutation.error,
    replacePhoto: (getPhotos) => mutation.mutate(() => replacePhoto(getPhotos)),
    setStyle: (style) => mutation.mutate(() => setStyle(style)),
    saveImages: (saveItem) =>
      mutex.runExclusive(async () => {
        const result = await saveItem(edit?.images);
        for (const imagePath of listImagePaths(images)) unsavedPaths.delete(imagePath);
        return result;
      }),
  };
}
