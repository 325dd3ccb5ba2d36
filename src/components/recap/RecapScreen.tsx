import { Redirect, router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { CheckInCard } from '@/components/checkIns/CheckInCard';
import { CheckInRow } from '@/components/checkIns/CheckInRow';
import { Button } from '@/components/ui/Button';
import { Column } from '@/components/ui/Column';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { showToast } from '@/components/ui/Toast';
import { useIsWide } from '@/components/ui/useIsWide';
import { isProgrammeFinished } from '@/engines/programme/position';
import { getRecap } from '@/engines/programme/recap';
import { useEntitlement } from '@/hooks/useEntitlement';
import { usePlanRecords } from '@/hooks/useRecords';
import { useRuntime } from '@/hooks/useRuntime';
import { useSystemBack } from '@/hooks/useSystemBack';
import { useUser } from '@/hooks/useUser';
import { dismissRecap, startNextProgramme } from '@/stores/plan/planActions';
import { spacing } from '@/theme';

import { LearnedMovesCard } from './LearnedMovesCard';
import { RecapTotalsCard } from './RecapTotalsCard';

/** A programme lasts 7-12 weeks. */
const WEEK_COUNT_WORDS: Record<number, string> = {
  7: 'Seven',
  8: 'Eight',
  9: 'Nine',
  10: 'Ten',
  11: 'Eleven',
  12: 'Twelve',
};

function RecapHeading({ weekCount }: { weekCount: number }): ReactElement {
  return (
    <Column style={styles.heading}>
      <Text variant="overline" color="onPrimarySurfaceMuted" align="center">
        Programme complete
      </Text>
      <Text variant="display" role="heading" color="onPrimarySurface" align="center">
        {WEEK_COUNT_WORDS[weekCount]} weeks, done
      </Text>
      <Text color="onPrimarySurfaceMuted" align="center">
        You kept showing up.
      </Text>
    </Column>
  );
}

export function RecapScreen(): ReactElement {
  const runtime = useRuntime();
  const { plan, profile } = usePlanRecords();
  const user = useUser();
  // Read once, so that the screen keeps the finished programme while it closes.
  const [recap] = useState(() =>
    isProgrammeFinished(plan, profile) ? getRecap(plan, user) : undefined,
  );
  const [planId] = useState(plan.id);
  const isWide = useIsWide();
  const isSubscribed = useEntitlement().active;

  function closeRecap(): void {
    dismissRecap(runtime);
    router.dismissTo('/');
  }

  function startProgramme(): void {
    startNextProgramme(runtime);
    showToast('Your next programme has begun', 'It builds on the moves that you know.');
    router.dismissTo('/');
  }

  useSystemBack(closeRecap);
  if (!recap) return <Redirect href="/programme" />;
  const totals = <RecapTotalsCard recap={recap} />;
  return (
    <Screen
      heroColor="primarySurface"
      overlapsHero
      hero={
        <>
          <RecapHeading weekCount={recap.weekCount} />
          {isWide && <Column>{totals}</Column>}
        </>
      }
      footer={
        <>
          {isSubscribed ? (
            <Button title="Start your next programme" onPress={startProgramme} />
          ) : (
            // Home shows the paywall. A programme started now would lose days before its goal date.
            <Button title="Subscribe to carry on" onPress={() => router.dismissTo('/')} />
          )}
          <Button title="Not just yet" variant="link" onPress={closeRecap} />
        </>
      }
    >
      {!isWide && totals}
      {recap.learnedExercises.length > 0 && <LearnedMovesCard exercises={recap.learnedExercises} />}
      {plan.id === planId && <CheckInRow />}
      <CheckInCard planId={planId} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  heading: { gap: spacing.xxs, paddingTop: spacing.xs, paddingBottom: spacing.md },
});
