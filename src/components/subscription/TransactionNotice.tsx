import type { ReactElement } from 'react';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import type { TransactionOutcome } from '@/stores/subscription/subscriptionActions';
import type { TransactionKind } from '@/stores/subscription/subscriptionStore';

import type { TransactionResult } from './useTransaction';

const PENDING_NOTICE = {
  title: 'Your purchase is waiting for approval',
  text: 'Your plan unlocks as soon as the store confirms it.',
};

const NOTICES: Record<
  TransactionKind,
  Record<TransactionOutcome, { title: string; text?: string }>
> = {
  purchase: {
    entitled: { title: "You're subscribed" },
    pending: PENDING_NOTICE,
    inactive: { title: 'Purchase cancelled', text: "You haven't been charged." },
    failed: {
      title: "The store didn't confirm the purchase",
      text: 'Check your connection and retry.',
    },
  },
  restore: {
    entitled: { title: 'Purchases restored', text: 'Your subscription is active.' },
    pending: PENDING_NOTICE,
    inactive: {
      title: 'Nothing to restore',
      text: "This phone's store account has no active Matwell subscription.",
    },
    failed: { title: "Couldn't restore purchases", text: 'Check your connection and retry.' },
  },
};

interface TransactionNoticeProps {
  result: TransactionResult;
  onRetry: () => void;
}

export function TransactionNotice({ result, onRetry }: TransactionNoticeProps): ReactElement {
  const hasFailed = result.outcome === 'failed';
  return (
    <Banner {...NOTICES[result.kind][result.outcome]} tone={hasFailed ? 'error' : 'info'}>
      {hasFailed && <Button title="Retry" variant="link" onPress={onRetry} />}
    </Banner>
  );
}
