import { useNavigation } from '@react-navigation/native';
import { HeaderBar, IconButton, type HeaderBarProps } from '@snipstow/ui';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

const BACK_ICON = Platform.OS === 'android' ? ArrowLeft : ChevronLeft;

export function BackHeader(props: Omit<HeaderBarProps, 'leading'>): React.JSX.Element {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <HeaderBar
      {...props}
      leading={
        <IconButton
          icon={BACK_ICON}
          size={26}
          label={t('common.back')}
          onPress={() => navigation.goBack()}
        />
      }
    />
  );
}
