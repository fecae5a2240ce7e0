import { useSetting } from '@snipstow/core';
import { countActiveFilters, NO_FILTERS, type ItemFilters, type Tag } from '@snipstow/domain';
import { Button, ChipGroup, Field, Footer, ListGroup, SheetContent, SwitchRow } from '@snipstow/ui';
import Package from 'lucide-react-native/icons/package';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ExpiryFilterChips, TagFilterChips } from './filterChipLists';

export interface FilterSheetContentProps {
  initialFilters: ItemFilters;
  tags: readonly Tag[];
  onApply: (filters: ItemFilters) => void;
}

export function FilterSheetContent({
  initialFilters,
  tags,
  onApply,
}: FilterSheetContentProps): React.JSX.Element {
  const { t } = useTranslation();
  const threshold = useSetting('attentionThreshold');
  const [filters, setFilters] = useState(initialFilters);

  return (
    <>
      <SheetContent title={t('search.filters.title')}>
        <Field label={t('search.filters.expiryTitle')}>
          <ChipGroup>
            <ExpiryFilterChips
              options={['expiringSoon', 'expired', 'none']}
              filters={filters}
              onChange={setFilters}
            />
          </ChipGroup>
        </Field>
        <ListGroup>
          <SwitchRow
            icon={Package}
            title={t('search.filters.containersOnly')}
            isOn={filters.containersOnly}
            onChange={(containersOnly) => setFilters({ ...filters, containersOnly })}
          />
          <SwitchRow
            icon={Sparkles}
            title={t('search.filters.needsAttention')}
            subtitle={t('search.filters.attentionThreshold', { threshold })}
            isOn={filters.needsAttention}
            onChange={(needsAttention) => setFilters({ ...filters, needsAttention })}
          />
        </ListGroup>
        <Field
          label={t('search.filters.tags')}
          hint={tags.length === 0 ? t('search.filters.noTags') : undefined}
        >
          <ChipGroup>
            <TagFilterChips tags={tags} filters={filters} onChange={setFilters} />
          </ChipGroup>
        </Field>
      </SheetContent>
      <Footer style={styles.buttons}>
        <Button
          label={t('search.filters.clear')}
          variant="secondary"
          isDisabled={countActiveFilters(filters) === 0}
          style={styles.clearButton}
          onPress={() => setFilters(NO_FILTERS)}
        />
        <Button
          label={t('search.filters.apply')}
          style={styles.applyButton}
          onPress={() => onApply(filters)}
        />
      </Footer>
    </>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap' },
  clearButton: { flexGrow: 1 },
  applyButton: { flexGrow: 6 },
});
