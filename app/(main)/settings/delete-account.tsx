import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ApiFailureBanner } from '@/components/account/ApiFailureBanner';
import { CodeStep } from '@/components/account/CodeStep';
import { DeletionSummary } from '@/components/account/DeletionSummary';
import { Button } from '@/components/ui/Button';
import { ConfirmationSheet } from '@/components/ui/ConfirmationSheet';
import { Screen } from '@/components/ui/Screen';
import { showToast } from '@/components/ui/Toast';
import { TopBar } from '@/components/ui/TopBar';
import { useApiRequest } from '@/hooks/useApiRequest';
import { useRecords } from '@/hooks/useRecords';
import { useRuntime } from '@/hooks/useRuntime';
import { deleteAccount } from '@/stores/account/deletionActions';
import { spacing } from '@/theme';

const ACCOUNT_TEXTS = {
  title: 'Delete account',
  action: 'Delete account and data',
  question: 'Delete your account?',
  confirmation: 'Delete for good',
  result: 'Your account and data are deleted',
};

const LOCAL_TEXTS: typeof ACCOUNT_TEXTS = {
  title: 'Erase data',
  action: 'Erase data on this phone',
  question: 'Erase your data?',
  confirmation: 'Erase for good',
  result: 'Your data is erased from this phone',
};

export default function DeleteAccountRoute(): ReactElement {
  const runtime = useRuntime();
  const email = useRecords((records) => records.account?.email);
  const { pendingName, failure, send } = useApiRequest<'delete'>();
  const [stage, setStage] = useState<'summary' | 'confirmation' | 'code'>('summary');
  const texts = email ? ACCOUNT_TEXTS : LOCAL_TEXTS;

  /** Once the records are erased, the root layout's guard opens Welcome. */
  function requestDeletion(): void {
    setStage('summary');
    void send('delete', async () => {
      if ((await deleteAccount(runtime)) === 'codeSent') setStage('code');
      else showToast(texts.result);
    });
  }

  if (stage === 'code' && email) {
    return (
      <CodeStep
        email={email}
        submitTitle={texts.action}
        onVerified={requestDeletion}
        onBack={() => setStage('summary')}
      />
    );
  }

  return (
    <Screen
      header={<TopBar title={texts.title} />}
      footer={
        <View style={styles.footer}>
          {failure && (
            <ApiFailureBanner
              error={failure.error}
              consequence="Deletion wasn't confirmed, so your account and data are kept."
              onRetry={requestDeletion}
            >
              {failure.error.code === 'rate_limited' && (
                <Button title="I have a code" variant="link" onPress={() => setStage('code')} />
              )}
            </ApiFailureBanner>
          )}
          <Button
            title={texts.action}
            variant="destructive"
            isBusy={!!pendingName}
            onPress={() => setStage('confirmation')}
          />
        </View>
      }
    >
      <DeletionSummary email={email} />
      {stage === 'confirmation' && (
        <ConfirmationSheet
          title={texts.question}
          text="This can't be undone. To keep your history, export a backup from Settings first."
          confirmTitle={texts.confirmation}
          isDestructive
          onConfirm={requestDeletion}
          onCancel={() => setStage('summary')}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ footer: { gap: spacing.sm } });
