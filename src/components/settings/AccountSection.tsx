import type { ReactElement } from 'react';

import { ListCard } from '@/components/ui/ListCard';
import { useSignInStatus, type SignInStatus } from '@/hooks/useSignInStatus';

import { LinkRow } from './LinkRow';

const STATUS_LABELS: Record<SignInStatus, string> = {
  signedIn: 'Signed in',
  signedOut: 'Not signed in',
  expired: 'Sign in again',
};

export function AccountSection(): ReactElement {
  const status = useSignInStatus();
  return (
    <ListCard title="Safety and account">
      <LinkRow title="Safety notice" icon="medkit-outline" href="/safety" />
      <LinkRow
        title="Account"
        value={STATUS_LABELS[status]}
        icon="person-outline"
        href="/settings/account"
      />
      <LinkRow
        title="Delete account and data"
        icon="trash-outline"
        isDestructive
        href="/settings/delete-account"
      />
    </ListCard>
  );
}
