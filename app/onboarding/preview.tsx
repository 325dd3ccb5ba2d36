import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { catalog } from '@/catalog/catalog';
import { GoalAreaNotice } from '@/components/fields/GoalAreaNotice';
import { FirstWorkout } from '@/components/onboarding/FirstWorkout';
import { GoalDateCard } from '@/components/onboarding/GoalDateCard';
import { ProgrammeOutline } from '@/components/onboarding/ProgrammeOutline';
import { ScheduleCard } from '@/components/onboarding/ScheduleCard';
import {
  getStepHref,
  useOnboardingStep,
  usePlanPreview,
} from '@/components/onboarding/useOnboarding';
import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { TopBar } from '@/components/ui/TopBar';
import { getProgrammePosition } from '@/engines/programme/position';
import { findTarget } from '@/engines/programme/target';
import { useEntitlement } from '@/hooks/useEntitlement';
import { useRuntime } from '@/hooks/useRuntime';
import { useSignInStatus } from '@/hooks/useSignInStatus';
import { useSystemBack } from '@/hooks/useSystemBack';
import { finishOnboarding } from '@/stores/onboarding/onboardingActions';
import { formatAreas } from '@/text/format';
import { GOAL_LABELS, LEVEL_LABELS } from '@/text/labels';
import { spacing } from '@/theme';

export default function PlanPreviewRoute(): ReactElement {
  const runtime = useRuntime();
  const { saveAnswers, goForward, goBack } = useOnboardingStep('preview');
  const entitlement = useEntitlement();
  const signInStatus = useSignInStatus();
  const { profile, plan } = usePlanPreview();
  const { weeks } = getProgrammePosition(plan, profile, plan.startDate);
  const target = findTarget(plan, catalog);
  useSystemBack(goBack);

  function openNextPage(): void {
    if (!entitlement.active) goForward();
    else if (signInStatus !== 'signedIn') router.navigate(getStepHref('sign-in'));
    else finishOnboarding(runtime);
  }

  return (
    <Screen
      header={
        <TopBar onLeadingPress={goBack} trailing={<View />}>
          <Text variant="overline" align="center">
            Your plan
          </Text>
        </TopBar>
      }
      firstColumn={
        <>
          <View style={styles.heading}>
            <Text variant="display" role="heading" align="center">
              {GOAL_LABELS[profile.goal]}
            </Text>
            <Text color="textMuted" align="center">
              {formatAreas(profile.areas)} · {LEVEL_LABELS[profile.level]}
            </Text>
          </View>
          <GoalAreaNotice
            goal={profile.goal}
            areas={profile.areas}
            onChange={(areas) => saveAnswers({ areas })}
          />
          <GoalDateCard goalDate={plan.estimatedGoalDate} weekCount={weeks.length} />
          <ProgrammeOutline weeks={weeks} target={target} />
        </>
      }
      footer={<Button title="Continue" onPress={openNextPage} />}
    >
      <ScheduleCard plan={plan} sessionMinutes={profile.sessionMinutes} />
      <FirstWorkout exercises={plan.nextWorkout.exercises} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  heading: { gap: spacing.xxs, marginTop: -spacing.xs, paddingBottom: spacing.xxs },
});
