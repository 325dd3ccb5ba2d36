import type { ReactElement, ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';
import { Keyboard } from 'react-native';

import { LabelledField } from '@/components/fields/LabelledField';
import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { TextField } from '@/components/ui/TextField';
import { TopBar } from '@/components/ui/TopBar';
import { useRuntime } from '@/hooks/useRuntime';
import { useSystemBack } from '@/hooks/useSystemBack';

import { ApiFailureBanner, mayHaveCode } from './ApiFailureBanner';
import { SignInHeading } from './SignInHeading';
import { useApiRequest } from './useApiRequest';
import { isValidEmail, normalizeEmail } from '../../../server/src/common/signInRules';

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
  const { pendingName, failure, sendRequest, clearFailure } = useApiRequest<'requestCode'>();
  const { control, handleSubmit } = useForm({
    defaultValues: { email: initialEmail },
    shouldFocusError: false,
  });
  const {
    field: { value, onChange },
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
    // The keyboard would cover an error and its Retry.
    Keyboard.dismiss();
    void handleSubmit(() =>
      sendRequest('requestCode', () => api.requestCode(email), {
        onSuccess: () => onCodeSent(email),
      }),
    )();
  }

  return (
    <Screen
      header={<TopBar onLeadingPress={onBack} />}
      footer={<Button title="Send code" isBusy={!!pendingName} onPress={requestCode} />}
    >
      <SignInHeading title="Sign in to Matwell">
        We'll e-mail you a code. Signing in lets you download the videos and coaching.
      </SignInHeading>
      <LabelledField label="E-mail" error={error}>
        <TextField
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
        <ApiFailureBanner failure={failure} onRetry={requestCode}>
          {mayHaveCode(failure) && (
            <Button title="I have a code" variant="link" onPress={() => onCodeSent(email)} />
          )}
          {fallbackAction}
        </ApiFailureBanner>
      )}
    </Screen>
  );
}
