import { isQueryTooLong, MAX_QUERY_LENGTH } from '@snipstow/domain';
import { Button, EmptyState } from '@snipstow/ui';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import SearchX from 'lucide-react-native/icons/search-x';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';

export interface NoMatchesProps {
  queryText: string;
  onShowAllItems: () => void;
}

export function NoMatches({ queryText, onShowAllItems }: NoMatchesProps): React.JSX.Element {
  const { t } = useTranslation();
  const title = isQueryTooLong(queryText)
    ? t('search.tooLong', { maxLength: MAX_QUERY_LENGTH })
    : t('search.noMatches');

  return (
    <KeyboardAvoidingView behavior="padding" automaticOffset style={styles.container}>
      <EmptyState icon={SearchX} title={title}>
        <Button icon={LayoutGrid} label={t('search.browseEverything')} onPress={onShowAllItems} />
      </EmptyState>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
});
