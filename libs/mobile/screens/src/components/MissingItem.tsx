import { useNavigation } from '@react-navigation/native';
import { Button, EmptyState } from '@snipstow/ui';
import PackageX from 'lucide-react-native/icons/package-x';
import { useTranslation } from 'react-i18next';

export function MissingItem(): React.JSX.Element {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <EmptyState
      icon={PackageX}
      title={t('items.detail.missingTitle')}
      message={t('items.detail.missingMessage')}
    >
      <Button label={t('common.close')} onPress={() => navigation.goBack()} />
    </EmptyState>
  );
}
