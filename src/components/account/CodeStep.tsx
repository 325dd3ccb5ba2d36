import { useState, type ReactElement, type ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { InlineError } from '@/components/ui/InlineError';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { TopBar } from '@/components/ui/TopBar';
import { useAnnouncement } from '@/components/ui/useAnnouncement';
import { useRuntime } from '@/hooks/useRuntime';
import { useSystemBack } from '@/hooks/useSystemBack';
import { isApiError } from '@/services/api/api';

import { ApiFailureBanner } from './ApiFailureBanner';
import { CodeInput } from './CodeInput';
import { SignInHeading } from './SignInHeading';
import { useApiRequest } from './useApiRequest';
import { CODE_LENGTH, CODE_TTL_MINUTES } from '../../../server/src/common/signInRules';

const VALIDITY_TEXT = `The code works for ${CODE_TTL_MINUTES} minutes.`;
const RESENT_TEXT = `A new code is on its way. Each one works for ${CODE_TTL_MINUTES} minutes.`;

/** What the code is for. */
interface CodeAction {
  title: string;
  variant?: 'destructive';
  /** Why a code is needed, where she has not asked for one. */
  reason?: string;
  submitCode(code: string): Promise<void>;
  /** What a failure of `submitCode` means for her. */
  consequence?: string;
  onSuccess?(): void;
  onLateFailure?(): void;
}

interface CodeStepProps {
  /** The address that a code has been sent to. */
  email: string;
  action: CodeAction;
  /** A link button that is offered with every failure but a wrong code. */
  fallbackAction?: ReactNode;
  onCodeResent: (email: string) => void;
  onChangeEmail?: () => void;
  onBack: () => void;
}

export function CodeStep({
  email,
  action,
  fallbackAction,
  onCodeResent,
  onChangeEmail,
  onBack,
}: CodeStepProps): ReactElement {
  const { api } = useRuntime().services;
  const { pendingName, failure, sendRequest, clearFailure } = useApiRequest<'submit' | 'resend'>();
  const [code, setCode] = useState('');
  const [isResent, setIsResent] = useState(false);
  useSystemBack(onBack);
  useAnnouncement(isResent ? RESENT_TEXT : undefined);

  const isWrongCode = failure?.error.code === 'invalid_code';
  const canSubmit = code.length === CODE_LENGTH;

  function editCode(editedCode: string): void {
    setCode(editedCode);
    if (isWrongCode) clearFailure();
  }

  /** Empties the field after a refusal, so that the next digits replace the refused code. */
  async function checkCode(): Promise<void> {
    try {
      await action.submitCode(code);
    } catch (error) {
      if (isApiError(error, 'invalid_code') || isApiError(error, 'email_locked')) setCode('');
      throw error;
    }
  }

  function submitCode(): void {
    if (!canSubmit) return;
    // The keyboard would cover an error and its Retry.
    Keyboard.dismiss();
    setIsResent(false);
    sendRequest('submit', checkCode, action);
  }

  function resendCode(): void {
    Keyboard.dismiss();
    setIsResent(false);
    sendRequest('resend', () => api.requestCode(email), {
      onSuccess() {
        setIsResent(true);
        onCodeResent(email);
      },
    });
  }

  return (
    <Screen
      header={<TopBar onLeadingPress={onBack} />}
      footer={
        <Button
          title={action.title}
          variant={action.variant}
          isDisabled={!canSubmit}
          isBusy={pendingName === 'submit'}
          onPress={submitCode}
        />
      }
    >
      <SignInHeading title="Check your e-mail">
        {action.reason && `${action.reason}\n`}
        Enter the six-digit code we sent to{'\n'}
        <Text variant="label">{email}</Text>
      </SignInHeading>
      <CodeInput code={code} isInvalid={isWrongCode} onChange={editCode} onSubmit={submitCode} />
      {!failure && (
        <Text variant="caption" color="textMuted" align="center">
          {isResent ? RESENT_TEXT : VALIDITY_TEXT}
        </Text>
      )}
      {isWrongCode && (
        <View style={styles.centeredRow}>
          <InlineError message="That code is wrong or has expired" />
        </View>
      )}
      {failure && !isWrongCode && (
        <ApiFailureBanner
          failure={failure}
          consequence={failure.name === 'submit' ? action.consequence : undefined}
          onRetry={failure.name === 'submit' ? submitCode : resendCode}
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
