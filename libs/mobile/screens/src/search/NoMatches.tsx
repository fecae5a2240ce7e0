import { Button, EmptyState } from '@snipstow/ui';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import SearchX from 'lucide-react-native/icons/search-x';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';

export interface NoMatchesProps {
  onShowAllItems: () => void;
}

export function NoMatches({ onShowAllItems }: NoMatchesProps): React.JSX.Element {
  const { t } = useTranslation();

  return (
    <KeyboardAvoidingView behavior="padding" automaticOffset style={styles.container}>
      <EmptyState icon={SearchX} title={t('search.noMatches')}>
        <Button icon={LayoutGrid} label={t('search.browseEverything')} onPress={onShowAllItems} />
      </EmptyState>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
});
