import type { ImageEditor } from '@snipstow/feature-capture';
import { Button, Sheet, SheetContent } from '@snipstow/ui';
import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { SwitchStyleButton } from '../SwitchStyleButton';
import { PhotoButton } from './PhotoButton';

export interface PhotoFieldProps {
  editor: ImageEditor;
  onCameraPress: () => void;
  onLibraryPress: () => void;
}

/** The item's thumbnail, which opens the ways to change it. */
export function PhotoField({
  editor,
  onCameraPress,
  onLibraryPress,
}: PhotoFieldProps): React.JSX.Element {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { photoPath, thumbPath, cutoutUsed } = editor.images;
  const label = t(photoPath === null ? 'capture.photo.add' : 'capture.photo.change');

  function openSheet(): void {
    Keyboard.dismiss();
    setIsSheetOpen(true);
  }

  function closeAndRun(action: () => void): void {
    setIsSheetOpen(false);
    action();
  }

  return (
    <>
      <PhotoButton
        label={label}
        thumbPath={thumbPath}
        isProcessing={editor.isProcessing}
        onPress={openSheet}
      />
      <Sheet isOpen={isSheetOpen} onClose={() => setIsSheetOpen(false)}>
        <SheetContent title={label}>
          <Button
            icon={Camera}
            label={t('capture.photo.take')}
            onPress={() => closeAndRun(onCameraPress)}
          />
          <Button
            icon={Images}
            label={t('capture.camera.library')}
            variant="secondary"
            onPress={() => closeAndRun(onLibraryPress)}
          />
          {photoPath !== null && (
            <SwitchStyleButton
              cutoutUsed={cutoutUsed}
              onPress={(style) => closeAndRun(() => editor.setStyle(style))}
            />
          )}
        </SheetContent>
      </Sheet>
    </>
  );
}
