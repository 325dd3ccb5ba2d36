import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';

import { SignInHeading } from '@/components/account/SignInHeading';
import { Button } from '@/components/ui/Button';
import { ConfirmationSheet } from '@/components/ui/ConfirmationSheet';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { TopBar } from '@/components/ui/TopBar';
import { useRecords } from '@/hooks/useRecords';
import { useRuntime } from '@/hooks/useRuntime';
import { useSignInStatus, type SignInStatus } from '@/hooks/useSignInStatus';
import { signOut } from '@/stores/account/accountActions';
import { attemptSave } from '@/stores/records/attemptSave';

const STATUS_TEXTS: Record<SignInStatus, { title: string; text: string }> = {
  signedIn: {
    title: "You're signed in",
    text: 'Your account lets Matwell download videos and coaching. Your plan and progress stay on this phone.',
  },
  signedOut: {
    title: "You're not signed in",
    text: 'Sign in to download videos and coaching. Your plan and progress stay on this phone either way.',
  },
  expired: {
    title: 'Your sign-in has expired',
    text: 'Sign in again to download new videos and coaching. Everything on this phone still works.',
  },
};

export default function AccountRoute(): ReactElement {
  const runtime = useRuntime();
  const status = useSignInStatus();
  const email = useRecords((records) => records.account?.email);
  const [isConfirming, setIsConfirming] = useState(false);

  function confirmSignOut(): void {
    setIsConfirming(false);
    attemptSave(runtime, () => signOut(runtime));
  }

  return (
    <Screen
      header={<TopBar title="Account" />}
      footer={
        <>
          {status !== 'signedIn' && (
            <Button title="Sign in" onPress={() => router.navigate('/sign-in')} />
          )}
          {status !== 'signedOut' && (
            <Button
              title="Sign out"
              variant={status === 'signedIn' ? 'secondary' : 'link'}
              onPress={() => setIsConfirming(true)}
            />
          )}
        </>
      }
    >
      <SignInHeading title={STATUS_TEXTS[status].title}>
        {email && (
          <Text variant="label">
            {email}
            {'\n'}
          </Text>
        )}
        {STATUS_TEXTS[status].text}
      </SignInHeading>
      {isConfirming && (
        <ConfirmationSheet
          title="Sign out?"
          text="Your plan and progress stay on this phone. New videos won't download until you sign in again."
          confirmTitle="Yes, sign out"
          onConfirm={confirmSignOut}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </Screen>
  );
}
