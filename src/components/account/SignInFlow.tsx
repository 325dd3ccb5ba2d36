import { useState, type ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { useRecords } from '@/hooks/useRecords';
import { useRuntime } from '@/hooks/useRuntime';
import { signIn } from '@/stores/account/accountActions';
import { clearPendingCode } from '@/stores/account/pendingCode';

import { CodeStep } from './CodeStep';
import { EmailStep } from './EmailStep';
import { useCodePage } from './useCodePage';

interface SignInFlowProps {
  /** Called once she has signed in, or has chosen to continue offline. */
  onDone: () => void;
  onBack: () => void;
}

export function SignInFlow({ onDone, onBack }: SignInFlowProps): ReactElement {
  const runtime = useRuntime();
  const knownEmail = useRecords((records) => records.pendingCode?.email ?? records.account?.email);
  const [initialEmail, setInitialEmail] = useState(knownEmail ?? '');
  const { recipient, openCodePage, closeCodePage } = useCodePage('signIn');

  function showCodeStep(email: string): void {
    setInitialEmail(email);
    openCodePage(email);
  }

  function finishFlow(): void {
    clearPendingCode(runtime);
    onDone();
  }

  const offlineAction = <Button title="Continue offline" variant="link" onPress={finishFlow} />;

  return recipient ? (
    <CodeStep
      email={recipient}
      action={{
        title: 'Sign in',
        submitCode: (code) => signIn(runtime, recipient, code),
        onSuccess: finishFlow,
      }}
      fallbackAction={offlineAction}
      onCodeResent={openCodePage}
      onChangeEmail={closeCodePage}
      onBack={closeCodePage}
    />
  ) : (
    <EmailStep
      initialEmail={initialEmail}
      fallbackAction={offlineAction}
      onCodeSent={showCodeStep}
      onBack={onBack}
    />
  );
}
