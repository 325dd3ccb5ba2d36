import { router } from 'expo-router';
import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { CautionsRow } from '@/components/exercises/CautionsRow';
import { FirstWorkout } from '@/components/onboarding/FirstWorkout';
import { GoalDateCard } from '@/components/onboarding/GoalDateCard';
import { ScheduleCard } from '@/components/onboarding/ScheduleCard';
import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { TopBar } from '@/components/ui/TopBar';
import { getGoalWeekCount } from '@/engines/programme/schedule';
import { formatAreas } from '@/engines/text/format';
import { GOAL_LABELS, LEVEL_LABELS } from '@/engines/text/labels';
import { useEntitlement } from '@/hooks/useEntitlement';
import { getStepHref, useOnboardingStep, usePlanPreview } from '@/hooks/useOnboarding';
import { useRuntime } from '@/hooks/useRuntime';
import { useSignInStatus } from '@/hooks/useSignInStatus';
import { useSystemBack } from '@/hooks/useSystemBack';
import { finishOnboarding } from '@/stores/onboarding/onboardingActions';
import { getPlanDraft } from '@/stores/workout/workoutDrafts';
import { spacing } from '@/theme';

export default function PlanPreviewRoute(): ReactElement {
  const runtime = useRuntime();
  const { goForward, goBack } = useOnboardingStep('preview');
  const entitlement = useEntitlement();
  const signInStatus = useSignInStatus();
  const records = usePlanPreview();
  const { profile, plan } = records;
  const firstWorkout = useMemo(() => getPlanDraft(records), [records]);
  useSystemBack(goBack);

  function openNextPage(): void {
    if (!entitlement.active) goForward();
    else if (signInStatus !== 'signedIn') router.navigate(getStepHref('sign-in'));
    else finishOnboarding(runtime);
  }

  return (
    <Screen
      header={
        <TopBar onLeadingPress={goBack}>
          <Text variant="overline" align="center">
            Your plan
          </Text>
        </TopBar>
      }
      footer={<Button title="Continue" onPress={openNextPage} />}
    >
      <View style={styles.heading}>
        <Text variant="display" role="heading" align="center">
          {GOAL_LABELS[profile.goal]}
        </Text>
        <Text color="textMuted" align="center">
          {formatAreas(profile.areas)} · {LEVEL_LABELS[profile.level]}
        </Text>
      </View>
      <GoalDateCard goalDate={plan.estimatedGoalDate} weekCount={getGoalWeekCount(profile)} />
      <ScheduleCard plan={plan} sessionMinutes={profile.sessionMinutes} />
      <FirstWorkout exercises={firstWorkout.exercises} />
      <CautionsRow />
    </Screen>
  );
}

const styles = StyleSheet.create({
  heading: { gap: spacing.xxs, marginTop: -spacing.xs, paddingBottom: spacing.xxs },
});
