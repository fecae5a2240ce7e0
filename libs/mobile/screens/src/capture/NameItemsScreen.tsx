import { getErrorMessage, useServices } from '@snipstow/core';
import { MAX_NAME_LENGTH } from '@snipstow/domain';
import {
  Button,
  Card,
  Screen,
  spacing,
  Text,
  TextButton,
  TextField,
  useIsShortScreen,
} from '@snipstow/ui';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { BackHeader } from '../components/BackHeader';
import { getLengthFeedback } from '../format/lengthFeedback';
import { FormLayout } from '../itemForm/FormLayout';
import { TagField } from '../itemForm/TagField';
import { useLeaveConfirmation } from '../itemForm/useLeaveConfirmation';
import { useReturnToContainer } from '../navigation/navigationHooks';
import type { RootScreenProps } from '../navigation/routes';
import { BatchProgress } from './batch/BatchProgress';
import { EntryImage } from './batch/EntryImage';
import { useNamingPass } from './batch/useNamingPass';

export function NameItemsScreen({
  navigation,
  route,
}: RootScreenProps<'NameItems'>): React.JSX.Element | null {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const returnToContainer = useReturnToContainer();
  // The thumbnail, the field and the buttons all fit above the keyboard.
  const imageSize = useIsShortScreen() ? 112 : 200;
  const pass = useNamingPass();
  const leaveConfirmation = useLeaveConfirmation(pass.hasUnsavedInput);
  const { entries, index } = pass;
  const entry = entries[index];
  const isLast = index === entries.length - 1;

  // The batch becomes empty when the queue rejects every photo in it.
  useEffect(() => {
    if (entries.length === 0) navigation.goBack();
  }, [entries.length, navigation]);
  if (entry === undefined) return null;

  function finishPass(): void {
    pass.finishPass(() => {
      if (pass.hasInput) haptics.playEffect('success');
      leaveConfirmation.allowLeaving();
      returnToContainer(route.params.parentId);
    });
  }

  function submitName(): void {
    if (isLast) finishPass();
    else pass.showEntry(index + 1);
  }

  return (
    <Screen>
      <BackHeader
        title={t('capture.naming.title', { number: index + 1, count: entries.length })}
        trailing={
          <TextButton
            label={t(pass.hasInput ? 'common.done' : 'capture.naming.skip')}
            isDisabled={!pass.isValid || pass.isFinishing}
            onPress={finishPass}
          />
        }
      />
      <FormLayout
        errorMessage={pass.error ? getErrorMessage(t, pass.error) : undefined}
        submitButton={
          <View style={styles.buttons}>
            {index > 0 && (
              <Button
                label={t('capture.naming.previous')}
                variant="secondary"
                onPress={() => pass.showEntry(index - 1)}
              />
            )}
            <Button
              label={t(isLast ? 'capture.naming.finish' : 'capture.naming.next')}
              isDisabled={!pass.isValid}
              isLoading={pass.isFinishing}
              style={styles.nextButton}
              onPress={submitName}
            />
          </View>
        }
      >
        <Card>
          <EntryImage entry={entry} size={imageSize} />
        </Card>
        <TextField
          label={t('items.form.name')}
          placeholder={t('capture.naming.namePlaceholder')}
          value={pass.name}
          autoFocus
          enterKeyHint={isLast ? 'done' : 'next'}
          submitBehavior="submit"
          {...getLengthFeedback(t, pass.name, MAX_NAME_LENGTH)}
          onChangeText={pass.setName}
          onSubmitEditing={submitName}
        />
        <View style={styles.batchSection}>
          <Text role="heading" variant="overline" color="secondaryText">
            {t('capture.naming.wholeBatch', { count: entries.length })}
          </Text>
          <TagField value={pass.tags} onChange={pass.setTags} />
        </View>
        <BatchProgress entries={entries} />
      </FormLayout>
      {leaveConfirmation.dialog}
    </Screen>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', gap: spacing.sm },
  nextButton: { flex: 1 },
  batchSection: { gap: spacing.sm, marginTop: spacing.sm },
});
