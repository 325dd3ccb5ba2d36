import type { ReactElement, ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';

import { LabelledField } from '@/components/fields/LabelledField';
import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { TextField } from '@/components/ui/TextField';
import { TopBar } from '@/components/ui/TopBar';
import { isValidEmail, normalizeEmail } from '@/engines/account/signInInput';
import { useApiRequest } from '@/hooks/useApiRequest';
import { useRuntime } from '@/hooks/useRuntime';
import { useSystemBack } from '@/hooks/useSystemBack';

import { ApiFailureBanner } from './ApiFailureBanner';
import { SignInHeading } from './SignInHeading';

const INVALID_EMAIL_MESSAGE = 'Enter an e-mail address like name@example.com';

interface EmailStepProps {
  initialEmail: string;
  /** A link button that is offered with every failure. */
  fallbackAction?: ReactNode;
  onCodeSent: (email: string) => void;
  onBack: () => void;
}

export function EmailStep({
  initialEmail,
  fallbackAction,
  onCodeSent,
  onBack,
}: EmailStepProps): ReactElement {
  const { api } = useRuntime().services;
  const { pendingName, failure, send, clearFailure } = useApiRequest<'requestCode'>();
  const { control, handleSubmit } = useForm({ defaultValues: { email: initialEmail } });
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({
    control,
    name: 'email',
    rules: {
      validate: (text) => isValidEmail(text) || INVALID_EMAIL_MESSAGE,
      onChange: clearFailure,
    },
  });
  useSystemBack(onBack);

  const email = normalizeEmail(value);
  const isRefused = failure?.error.code === 'invalid_request';
  const error = isRefused ? INVALID_EMAIL_MESSAGE : fieldState.error?.message;

  function requestCode(): void {
    void handleSubmit(() =>
      send('requestCode', async () => {
        await api.requestCode(email);
        onCodeSent(email);
      }),
    )();
  }

  return (
    <Screen
      header={<TopBar onLeadingPress={onBack} />}
      footer={<Button title="Send code" isBusy={!!pendingName} onPress={requestCode} />}
    >
      <SignInHeading title="Sign in with your e-mail">
        We'll send you a six-digit code. Signing in lets Matwell download your videos and coaching.
      </SignInHeading>
      <LabelledField label="E-mail" error={error}>
        <TextField
          ref={ref}
          label="E-mail"
          placeholder="name@example.com"
          autoCapitalize="none"
          autoComplete="email"
          autoCorrect={false}
          inputMode="email"
          returnKeyType="send"
          value={value}
          isInvalid={!!error}
          onChangeText={onChange}
          onSubmitEditing={requestCode}
        />
      </LabelledField>
      {failure && !isRefused && (
        <ApiFailureBanner error={failure.error} onRetry={requestCode}>
          {failure.error.code === 'rate_limited' && (
            <Button title="I have a code" variant="link" onPress={() => onCodeSent(email)} />
          )}
          {fallbackAction}
        </ApiFailureBanner>
      )}
    </Screen>
  );
}
