import type { ReactElement } from 'react';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { isGoalTrained } from '@/engines/programme/target';
import { AREA_LABELS, GOAL_LABELS } from '@/text/labels';
import type { Area } from '@/types/catalog';
import type { Goal } from '@/types/profile';

import { sortAreas } from './sortAreas';

interface GoalAreaNoticeProps {
  goal: Goal;
  areas: Area[];
  onChange: (areas: Area[]) => void;
}

/** Shown when `areas` leave out the goal's area, which a plan never adds by itself. */
export function GoalAreaNotice({
  goal,
  areas,
  onChange,
}: GoalAreaNoticeProps): ReactElement | null {
  if (areas.length === 0 || isGoalTrained({ goal, areas })) return null;
  const areaLabel = AREA_LABELS[goal].toLowerCase();
  return (
    <Banner
      title="This plan won't train your goal"
      text={`You chose ${GOAL_LABELS[goal].toLowerCase()}, and your workouts keep to the areas that you pick.`}
    >
      <Button
        title={`Add ${areaLabel}`}
        variant="link"
        onPress={() => onChange(sortAreas([...areas, goal]))}
      />
    </Banner>
  );
}
