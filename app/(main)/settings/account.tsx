import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ConfirmationSheet } from '@/components/ui/ConfirmationSheet';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { TopBar } from '@/components/ui/TopBar';
import { useRecords } from '@/hooks/useRecords';
import { useRuntime } from '@/hooks/useRuntime';
import { useSignInStatus, type SignInStatus } from '@/hooks/useSignInStatus';
import { signOut } from '@/stores/account/accountActions';
import { createThemedStyles, radii, spacing } from '@/theme';

const STATUS_CONTENTS: Record<SignInStatus, { icon: IconName; title: string; text: string }> = {
  signedIn: {
    icon: 'person',
    title: "You're signed in",
    text: 'Your account lets Matwell download videos and coaching. Your plan and progress stay on this phone.',
  },
  signedOut: {
    icon: 'person-outline',
    title: "You're not signed in",
    text: 'Sign in to download videos and coaching. Your plan and progress stay on this phone either way.',
  },
  expired: {
    icon: 'time-outline',
    title: 'Your sign-in has expired',
    text: 'Sign in again to download new videos and coaching. Everything on this phone still works.',
  },
};

export default function AccountRoute(): ReactElement {
  const styles = useStyles();
  const runtime = useRuntime();
  const status = useSignInStatus();
  const email = useRecords((records) => records.account?.email);
  const [isConfirming, setIsConfirming] = useState(false);
  const { icon, title, text } = STATUS_CONTENTS[status];

  function confirmSignOut(): void {
    setIsConfirming(false);
    signOut(runtime);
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
      <Card style={styles.card}>
        <View style={styles.avatar}>
          <Icon name={icon} size={36} />
        </View>
        <Text variant="headline" role="heading" align="center">
          {title}
        </Text>
        {email && (
          <Text variant="label" align="center">
            {email}
          </Text>
        )}
        <Text color="textMuted" align="center">
          {text}
        </Text>
      </Card>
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

const useStyles = createThemedStyles(({ colors }) => ({
  card: { paddingVertical: spacing.xl },
  avatar: {
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    width: 76,
    height: 76,
    borderRadius: radii.pill,
    backgroundColor: colors.selected,
  },
}));
