import { useServices } from '@snipstow/core';
import { Card, Icon, Screen, spacing, Text } from '@snipstow/ui';
import Camera from 'lucide-react-native/icons/camera';
import Cloud from 'lucide-react-native/icons/cloud';
import Cpu from 'lucide-react-native/icons/cpu';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Scissors from 'lucide-react-native/icons/scissors';
import Share from 'lucide-react-native/icons/share';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Trash from 'lucide-react-native/icons/trash-2';
import { useTranslation } from 'react-i18next';
import { Platform, ScrollView, StyleSheet, View } from 'react-native';
import { BackHeader } from '../components/BackHeader';

// docs/privacy.md names the code behind each statement. Change both together.
const TOPICS = [
  { name: 'collection', icon: EyeOff },
  { name: 'storage', icon: Smartphone },
  { name: 'photos', icon: Scissors },
  { name: 'mlKit', icon: Cpu },
  { name: 'permissions', icon: Camera },
  { name: 'sync', icon: Cloud },
  { name: 'backups', icon: Share },
  { name: 'deletion', icon: Trash },
] as const;

export function PrivacyScreen(): React.JSX.Element {
  const { t } = useTranslation();
  const cloudName = t(`sync.providers.${useServices().syncStore.provider}`);
  const topics = TOPICS.filter(({ name }) => name !== 'mlKit' || Platform.OS === 'android');

  return (
    <Screen>
      <BackHeader title={t('settings.privacy.title')} />
      <ScrollView contentContainerStyle={styles.content}>
        <Text role="heading" variant="title">
          {t('settings.privacy.heading')}
        </Text>
        {topics.map(({ name, icon }) => (
          <Card key={name} style={styles.topic}>
            <View style={styles.topicHeader}>
              <Icon icon={icon} color="link" />
              <Text role="heading" weight="semibold" style={styles.topicTitle}>
                {t(`settings.privacy.topics.${name}.title`, { cloudName })}
              </Text>
            </View>
            <Text variant="label" color="secondaryText">
              {t(`settings.privacy.topics.${name}.text`, { cloudName })}
            </Text>
          </Card>
        ))}
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, padding: spacing.lg, paddingTop: spacing.sm },
  topic: { gap: spacing.sm, padding: spacing.lg },
  topicHeader: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  topicTitle: { flex: 1 },
});
