import { use, type ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { goBack } from '@/components/ui/navigation';
import { Screen } from '@/components/ui/Screen';
import { TabBarPresenceContext } from '@/components/ui/TabBarPresenceContext';
import { useEntitlement } from '@/hooks/useEntitlement';
import { useRuntime } from '@/hooks/useRuntime';
import { useTheme } from '@/theme';

import { Paywall } from './Paywall';

/** Renders `children` with an entitlement or while a workout plays, and the paywall otherwise. */
export function EntitlementGate({ children }: { children: ReactNode }): ReactNode {
  const { colors } = useTheme();
  const { subscription, workoutSession } = useRuntime();
  const { active } = useEntitlement();
  const isPending = useStore(subscription, (state) => state.source === 'pending');
  const isPlaying = useStore(workoutSession, (state) => state.playingWorkoutId !== undefined);
  const hasTabBar = use(TabBarPresenceContext);

  if (active || isPlaying) return children;
  if (!isPending) return <Paywall onClose={hasTabBar ? undefined : goBack} />;
  return (
    <Screen>
      <ActivityIndicator
        aria-label="Checking your subscription"
        color={colors.primary}
        size="large"
        style={styles.spinner}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ spinner: { flex: 1 } });
