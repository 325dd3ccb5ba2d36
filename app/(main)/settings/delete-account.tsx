import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ApiFailureBanner, mayHaveCode } from '@/components/account/ApiFailureBanner';
import { CodeStep } from '@/components/account/CodeStep';
import { DeletionSummary } from '@/components/account/DeletionSummary';
import {
  ACCOUNT_TEXTS,
  CODE_REASON,
  describeFailedDeletion,
  LOCAL_TEXTS,
} from '@/components/account/deletionText';
import { useApiRequest } from '@/components/account/useApiRequest';
import { useCodePage } from '@/components/account/useCodePage';
import { Button } from '@/components/ui/Button';
import { ConfirmationSheet } from '@/components/ui/ConfirmationSheet';
import { Screen } from '@/components/ui/Screen';
import { showToast } from '@/components/ui/Toast';
import { TopBar } from '@/components/ui/TopBar';
import { useRecords } from '@/hooks/useRecords';
import { useRuntime } from '@/hooks/useRuntime';
import { useSignInStatus } from '@/hooks/useSignInStatus';
import { deleteAccount, deleteAccountWithCode } from '@/stores/account/deletionActions';
import { spacing } from '@/theme';

/** Once the records are erased, the root layout's guard opens Welcome. */
export default function DeleteAccountRoute(): ReactElement {
  const runtime = useRuntime();
  const email = useRecords((records) => records.account?.email);
  const isExpired = useSignInStatus() === 'expired';
  const { pendingName, failure, sendRequest, clearFailure } = useApiRequest<'delete'>();
  const { recipient, openCodePage, closeCodePage } = useCodePage('deleteAccount');
  const [isConfirming, setIsConfirming] = useState(false);
  const texts = email ? ACCOUNT_TEXTS : LOCAL_TEXTS;
  const consequence = describeFailedDeletion(!isExpired);

  function showUnfinishedToast(): void {
    // Read from the store, because the screen does not render once she has left it.
    const { hasTokens } = runtime.account.getState();
    showToast("Deletion isn't finished", describeFailedDeletion(hasTokens));
  }

  function showCodeStep(): void {
    clearFailure();
    if (email) openCodePage(email);
  }

  function requestDeletion(): void {
    setIsConfirming(false);
    sendRequest('delete', () => deleteAccount(runtime), {
      onSuccess: (outcome) => (outcome === 'deleted' ? showToast(texts.result) : showCodeStep()),
      onLateSuccess: (outcome) =>
        outcome === 'deleted' ? showToast(texts.result) : showUnfinishedToast(),
      onLateFailure: showUnfinishedToast,
    });
  }

  if (recipient) {
    return (
      <CodeStep
        email={recipient}
        action={{
          title: ACCOUNT_TEXTS.action,
          variant: 'destructive',
          reason: CODE_REASON,
          async submitCode(code) {
            await deleteAccountWithCode(runtime, recipient, code);
            showToast(ACCOUNT_TEXTS.result);
          },
          consequence,
          onLateFailure: showUnfinishedToast,
        }}
        onCodeResent={openCodePage}
        onBack={closeCodePage}
      />
    );
  }

  return (
    <Screen
      header={<TopBar title={texts.title} />}
      footer={
        <View style={styles.footer}>
          {failure && (
            <ApiFailureBanner failure={failure} consequence={consequence} onRetry={requestDeletion}>
              {isExpired && mayHaveCode(failure) && (
                <Button title="I have a code" variant="link" onPress={showCodeStep} />
              )}
            </ApiFailureBanner>
          )}
          <Button
            title={texts.action}
            variant="destructive"
            isBusy={!!pendingName}
            onPress={() => setIsConfirming(true)}
          />
        </View>
      }
    >
      <DeletionSummary email={email} />
      {isConfirming && (
        <ConfirmationSheet
          title={texts.question}
          text="This can't be undone. To keep your history, export a backup from Settings first."
          confirmTitle={texts.confirmation}
          isDestructive
          onConfirm={requestDeletion}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ footer: { gap: spacing.sm } });
