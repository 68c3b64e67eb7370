import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { AppText } from '@app/components/AppText';
import { Button } from '@app/components/Button';
import { ProgressState } from '@app/components/ProgressState';
import { BackupFailure } from '@app/features/backup/components/BackupFailure';
import { ImportPreview } from '@app/features/backup/components/ImportPreview';
import { useBackupImport } from '@app/features/backup/hooks/useBackupImport';
import type { ConfirmationOptions } from '@app/services/types';
import { SIZES, SPACING } from '@app/theme/tokens';

import { RecoveryOptions } from '../components/RecoveryOptions';

const CONFIRMATION: ConfirmationOptions = {
  title: 'Continue from this backup?',
  message: 'Changes made after it was exported won’t appear in Bunting.',
  confirmLabel: 'Restore backup',
  isDestructive: true,
};

/** Replaces the navigators while the stored records cannot be loaded. */
export function RecoveryScreen(): ReactElement {
  const { step, isBusy, selectBackup, confirmRestore, reset } =
    useBackupImport(CONFIRMATION);

  return (
    <SafeAreaView style={styles.screen}>
      <ScrollView contentContainerStyle={styles.content}>
        {step.name === 'idle' && (
          <RecoveryOptions
            isSelectingBackup={isBusy}
            onSelectBackup={selectBackup}
          />
        )}
        {'progress' in step && <ProgressState {...step.progress} />}
        {step.name === 'failed' && (
          <BackupFailure
            failure={step.failure}
            action={{
              label: 'Choose backup file',
              isBusy,
              onPress: selectBackup,
            }}
            secondaryAction={{ label: 'Cancel', onPress: reset }}
          />
        )}
        {step.name === 'preview' && (
          <>
            <AppText role="heading" variant="title">
              Restore a backup
            </AppText>
            <ImportPreview
              backup={step.backup}
              consequence="Bunting will use this backup from now on. The data that it couldn’t open, and its photos, stay on this phone."
            />
            <View style={styles.actions}>
              <Button
                label="Restore this backup"
                onPress={() => confirmRestore(step.backup)}
              />
              <Button variant="text" label="Cancel" onPress={reset} />
            </View>
          </>
        )}
      </ScrollView>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  content: {
    flexGrow: 1,
    alignSelf: 'center',
    width: '100%',
    maxWidth: SIZES.contentWidth,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xl,
  },
  actions: { marginTop: 'auto', paddingTop: SPACING.xl, gap: SPACING.xs },
});
