import { useState, type ReactElement, type ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { InlineError } from '@/components/ui/InlineError';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { showToast } from '@/components/ui/Toast';
import { TopBar } from '@/components/ui/TopBar';
import { CODE_LENGTH } from '@/engines/account/signInInput';
import { useApiRequest } from '@/hooks/useApiRequest';
import { useRuntime } from '@/hooks/useRuntime';
import { useSystemBack } from '@/hooks/useSystemBack';

import { ApiFailureBanner } from './ApiFailureBanner';
import { CodeInput } from './CodeInput';
import { SignInHeading } from './SignInHeading';

interface CodeStepProps {
  /** The address that a code has just been sent to. */
  email: string;
  submitTitle: string;
  /** A link button that is offered with every failure but a wrong code. */
  fallbackAction?: ReactNode;
  /** Called once the tokens are stored. */
  onVerified: () => void;
  onChangeEmail?: () => void;
  onBack: () => void;
}

export function CodeStep({
  email,
  submitTitle,
  fallbackAction,
  onVerified,
  onChangeEmail,
  onBack,
}: CodeStepProps): ReactElement {
  const { api } = useRuntime().services;
  const { pendingName, failure, send, clearFailure } = useApiRequest<'verify' | 'resend'>();
  const [code, setCode] = useState('');
  useSystemBack(onBack);

  const isWrongCode = failure?.error.code === 'invalid_code';
  // Sending a refused code again would use up one of the five tries.
  const canSubmit = code.length === CODE_LENGTH && !isWrongCode;

  function editCode(editedCode: string): void {
    setCode(editedCode);
    clearFailure();
  }

  function verifyCode(): void {
    if (!canSubmit) return;
    // The keyboard would cover an error and its Retry.
    Keyboard.dismiss();
    void send('verify', async () => {
      await api.verifyCode(email, code);
      onVerified();
    });
  }

  function resendCode(): void {
    Keyboard.dismiss();
    void send('resend', async () => {
      await api.requestCode(email);
      setCode('');
      showToast('A new code is on its way', 'The earlier one no longer works.');
    });
  }

  return (
    <Screen
      header={<TopBar onLeadingPress={onBack} />}
      footer={
        <Button
          title={submitTitle}
          isDisabled={!canSubmit}
          isBusy={pendingName === 'verify'}
          onPress={verifyCode}
        />
      }
    >
      <SignInHeading title="Check your e-mail">
        Enter the six-digit code we sent to{'\n'}
        <Text variant="label">{email}</Text>
      </SignInHeading>
      <CodeInput code={code} isInvalid={isWrongCode} onChange={editCode} onSubmit={verifyCode} />
      {!failure && (
        <Text variant="caption" color="textMuted" align="center">
          The code works for 10 minutes.
        </Text>
      )}
      {isWrongCode && (
        <View style={styles.centeredRow}>
          <InlineError message="That code is wrong or has expired" />
        </View>
      )}
      {failure && !isWrongCode && (
        <ApiFailureBanner
          error={failure.error}
          onRetry={failure.name === 'verify' ? verifyCode : resendCode}
        >
          {fallbackAction}
        </ApiFailureBanner>
      )}
      <View style={styles.centeredRow}>
        <Button
          title="Send a new code"
          variant="link"
          isBusy={pendingName === 'resend'}
          onPress={resendCode}
        />
        {onChangeEmail && <Button title="Change e-mail" variant="link" onPress={onChangeEmail} />}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  centeredRow: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center' },
});
