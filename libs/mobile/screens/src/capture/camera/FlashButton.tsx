import type { FlashMode } from '@snipstow/core';
import { IconButton, Text } from '@snipstow/ui';
import Zap from 'lucide-react-native/icons/zap';
import ZapOff from 'lucide-react-native/icons/zap-off';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

export interface FlashButtonProps {
  mode: FlashMode;
  onPress: () => void;
}

export function FlashButton({ mode, onPress }: FlashButtonProps): React.JSX.Element {
  const { t } = useTranslation();
  return (
    <View>
      <IconButton
        icon={mode === 'off' ? ZapOff : Zap}
        color={mode === 'on' ? 'warningText' : 'text'}
        label={t(`capture.camera.flash.${mode}`)}
        onPress={onPress}
      />
      {mode === 'auto' && (
        <Text aria-hidden variant="small" maxFontSizeMultiplier={1} style={styles.badge}>
          {t('capture.camera.autoFlashBadge')}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { position: 'absolute', right: 6, bottom: 5, pointerEvents: 'none' },
});
