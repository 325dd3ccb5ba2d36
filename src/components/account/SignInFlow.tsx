import { useState, type ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { useRecords } from '@/hooks/useRecords';
import { useRuntime } from '@/hooks/useRuntime';
import { saveAccount } from '@/stores/account/accountActions';

import { CodeStep } from './CodeStep';
import { EmailStep } from './EmailStep';

interface SignInFlowProps {
  onSignedIn: () => void;
  onContinueOffline: () => void;
  onBack: () => void;
}

export function SignInFlow({
  onSignedIn,
  onContinueOffline,
  onBack,
}: SignInFlowProps): ReactElement {
  const runtime = useRuntime();
  const knownEmail = useRecords((records) => records.account?.email);
  const [email, setEmail] = useState(knownEmail ?? '');
  const [isCodeSent, setIsCodeSent] = useState(false);

  function showCodeStep(recipient: string): void {
    setEmail(recipient);
    setIsCodeSent(true);
  }

  function showEmailStep(): void {
    setIsCodeSent(false);
  }

  function completeSignIn(): void {
    saveAccount(runtime, email);
    onSignedIn();
  }

  const offlineAction = (
    <Button title="Continue offline" variant="link" onPress={onContinueOffline} />
  );

  return isCodeSent ? (
    <CodeStep
      email={email}
      submitTitle="Sign in"
      fallbackAction={offlineAction}
      onVerified={completeSignIn}
      onChangeEmail={showEmailStep}
      onBack={showEmailStep}
    />
  ) : (
    <EmailStep
      initialEmail={email}
      fallbackAction={offlineAction}
      onCodeSent={showCodeStep}
      onBack={onBack}
    />
  );
}
