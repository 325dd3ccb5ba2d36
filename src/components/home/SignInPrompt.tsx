import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import { useSignInStatus } from '@/hooks/useSignInStatus';

export function SignInPrompt(): ReactElement | null {
  const status = useSignInStatus();

  if (status === 'signedIn') return null;
  return (
    <ListCard>
      <ListRow
        icon="cloud-download-outline"
        title={status === 'expired' ? 'Sign in again' : 'Sign in'}
        description="To download the videos and spoken instructions."
        onPress={() => router.navigate('/sign-in')}
      />
    </ListCard>
  );
}
