import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import { useStore } from 'zustand';

import { Icon } from '@/components/ui/Icon';
import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import { useEntitlement } from '@/hooks/useEntitlement';
import { useRuntime } from '@/hooks/useRuntime';
import { useToday } from '@/hooks/useToday';
import { useTheme } from '@/theme';

import { openSubscriptionManagement } from './subscriptionManagement';
import { describeEntitlement, describeTrialDeadline } from './subscriptionText';
import { TransactionNotice } from './TransactionNotice';
import { useNow } from './useNow';
import { useProducts } from './useProducts';
import { useTransaction } from './useTransaction';

export function SubscriptionSection(): ReactElement {
  const { colors } = useTheme();
  const entitlement = useEntitlement();
  const source = useStore(useRuntime().subscription, (state) => state.source);
  const { products } = useProducts();
  const { pendingKind, result, restore } = useTransaction();
  const period = products.find(({ id }) => id === entitlement.productId)?.period;
  const status = describeEntitlement(entitlement, period, useToday());
  const trialDeadline = describeTrialDeadline(entitlement, useNow());

  return (
    <>
      <ListCard title="Subscription">
        <ListRow
          {...status}
          icon={entitlement.active ? 'checkmark-circle-outline' : 'lock-closed-outline'}
          description={
            source === 'storeUnreachable'
              ? "Can't reach the store. This is the last known status."
              : trialDeadline
          }
        />
        {!entitlement.active && (
          <ListRow title="Subscribe" icon="sparkles-outline" onPress={() => router.navigate('/')} />
        )}
        <ListRow
          title="Manage subscription"
          icon="card-outline"
          trailing={<Icon name="open-outline" size={18} color="textMuted" />}
          onPress={openSubscriptionManagement}
        />
        <ListRow
          title="Restore purchases"
          icon="refresh-outline"
          trailing={
            pendingKind === 'restore' && <ActivityIndicator aria-hidden color={colors.primary} />
          }
          onPress={restore}
        />
      </ListCard>
      {result && <TransactionNotice result={result} onRetry={restore} />}
    </>
  );
}
