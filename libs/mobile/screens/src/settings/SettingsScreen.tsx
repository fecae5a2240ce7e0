import { useScrollToTop } from '@react-navigation/native';
import { useServices, useSetting, useUpdateSettings } from '@snipstow/core';
import { useDiscardedCountQuery, useTagsQuery } from '@snipstow/feature-items';
import {
  HeaderBar,
  LargeTitle,
  ListGroup,
  ListRow,
  Screen,
  SectionHeader,
  spacing,
  SwitchRow,
} from '@snipstow/ui';
import Archive from 'lucide-react-native/icons/archive';
import Info from 'lucide-react-native/icons/info';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Tag from 'lucide-react-native/icons/tag';
import Trash from 'lucide-react-native/icons/trash-2';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { BackupRows } from '../backup/BackupRows';
import type { TabScreenProps } from '../navigation/routes';
import { PremiumRow } from '../premium/PremiumRow';
import { SyncRows } from '../sync/SyncRows';
import { AppearanceRow } from './AppearanceRow';
import { AttentionThresholdRow } from './AttentionThresholdRow';
import { LeadDaysRow } from './LeadDaysRow';

export function SettingsScreen({ navigation }: TabScreenProps<'Settings'>): React.JSX.Element {
  const { t } = useTranslation();
  const { appVersion } = useServices();
  const keepDiscarded = useSetting('keepDiscarded');
  const updateSettings = useUpdateSettings();
  const { data: tags } = useTagsQuery();
  const { data: discardedCount } = useDiscardedCountQuery();
  const scrollRef = useRef<ScrollView>(null);

  useScrollToTop(scrollRef);

  return (
    <Screen>
      <ScrollView ref={scrollRef} contentContainerStyle={styles.content}>
        <HeaderBar />
        <View style={styles.top}>
          <LargeTitle title={t('common.tabs.settings')} />
          <ListGroup>
            <PremiumRow />
            <SyncRows />
          </ListGroup>
        </View>

        <SectionHeader title={t('settings.sections.maintenance')} />
        <ListGroup>
          <LeadDaysRow />
          <AttentionThresholdRow />
          <SwitchRow
            icon={Archive}
            title={t('settings.keepDiscarded.title')}
            subtitle={t(`settings.keepDiscarded.${keepDiscarded ? 'on' : 'off'}`)}
            isOn={keepDiscarded}
            onChange={(isOn) => updateSettings({ keepDiscarded: isOn })}
          />
        </ListGroup>

        <SectionHeader title={t('settings.sections.archive')} />
        <ListGroup>
          <ListRow
            icon={Tag}
            title={t('settings.tags.title')}
            value={tags?.length.toLocaleString()}
            hasChevron
            onPress={() => navigation.navigate('Tags')}
          />
          <ListRow
            icon={Trash}
            title={t('settings.discarded.title')}
            value={discardedCount?.toLocaleString()}
            hasChevron
            onPress={() => navigation.navigate('Discarded')}
          />
          <BackupRows />
        </ListGroup>

        <SectionHeader title={t('settings.sections.app')} />
        <ListGroup>
          <AppearanceRow />
          <ListRow
            icon={ShieldCheck}
            title={t('settings.privacy.title')}
            hasChevron
            onPress={() => navigation.navigate('Privacy')}
          />
          <ListRow icon={Info} title={t('settings.version')} value={appVersion} />
        </ListGroup>
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg, paddingBottom: spacing.xl },
  top: { gap: spacing.md },
});
