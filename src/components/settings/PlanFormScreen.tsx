import type { ReactElement } from 'react';

import { GoalDateCard } from '@/components/onboarding/GoalDateCard';
import { ConfirmationSheet } from '@/components/ui/ConfirmationSheet';
import { showToast } from '@/components/ui/Toast';
import {
  getChangedProfile,
  needsNewProgramme,
  type PlanChanges,
} from '@/engines/programme/changeAnswers';
import { estimateGoalDate, getGoalWeekCount } from '@/engines/programme/schedule';
import { useHomeState } from '@/hooks/useHomeState';
import { usePlanRecords } from '@/hooks/useRecords';
import { useRuntime } from '@/hooks/useRuntime';
import { useToday } from '@/hooks/useToday';
import { changePlan } from '@/stores/plan/planActions';

import {
  SettingsFormScreen,
  type SettingsFormScreenProps,
  type SettingsValues,
} from './SettingsFormScreen';

const NEW_PLAN_TEXT =
  "It begins today, at week 1. Your history, your challenges, the moves you've learned and the reps and holds you've built up all stay.";
const STARTED_WORKOUT_NOTICE = "The workout you've started won't count towards the new plan.";

interface PlanChangeSheetProps {
  changes: PlanChanges;
  onConfirm: () => void;
  onCancel: () => void;
}

function PlanChangeSheet({ changes, ...handlers }: PlanChangeSheetProps): ReactElement {
  const records = usePlanRecords();
  const profile = getChangedProfile(records, changes);
  const goalDate = estimateGoalDate(useToday(), profile);
  const hasStartedWorkout = useHomeState().kind === 'inProgress';
  if (!needsNewProgramme(records.profile, profile)) {
    return (
      <ConfirmationSheet
        {...handlers}
        title="Update your plan?"
        text="Your programme carries on from where you are, with the same goal date."
        confirmTitle="Update plan"
      />
    );
  }
  return (
    <ConfirmationSheet
      {...handlers}
      title="Start a new plan?"
      text={hasStartedWorkout ? `${NEW_PLAN_TEXT} ${STARTED_WORKOUT_NOTICE}` : NEW_PLAN_TEXT}
      confirmTitle="Start new plan"
    >
      <GoalDateCard
        goalDate={goalDate}
        weekCount={getGoalWeekCount(profile)}
        previousGoalDate={records.plan.estimatedGoalDate}
      />
    </ConfirmationSheet>
  );
}

function selectPlanChanges(values: SettingsValues): PlanChanges {
  const { goal, areas, level, sessionMinutes, weekDays } = values;
  return { goal, areas, level, sessionMinutes, weekDays };
}

type PlanFormScreenProps = Omit<SettingsFormScreenProps, 'onSave' | 'renderConfirmation'>;

/** A form whose fields shape the plan. Saving it needs a confirmation. */
export function PlanFormScreen(props: PlanFormScreenProps): ReactElement {
  const runtime = useRuntime();

  function savePlan(values: SettingsValues): void {
    changePlan(runtime, selectPlanChanges(values));
    showToast('Your plan is updated');
  }

  return (
    <SettingsFormScreen
      {...props}
      onSave={savePlan}
      renderConfirmation={(values, handlers) => (
        <PlanChangeSheet changes={selectPlanChanges(values)} {...handlers} />
      )}
    />
  );
}
