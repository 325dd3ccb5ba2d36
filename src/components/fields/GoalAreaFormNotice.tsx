import type { ReactElement } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';

import type { Area } from '@/types/catalog';

import type { AnswerValues } from './answerValues';
import { GoalAreaNotice } from './GoalAreaNotice';

/** `GoalAreaNotice` for the goal and the areas of the surrounding form. */
export function GoalAreaFormNotice(): ReactElement | null {
  const { control, setValue } = useFormContext<AnswerValues>();
  const [goal, areas] = useWatch({ control, name: ['goal', 'areas'] });

  function setAreas(changedAreas: Area[]): void {
    setValue('areas', changedAreas, { shouldDirty: true });
  }

  return goal ? <GoalAreaNotice goal={goal} areas={areas} onChange={setAreas} /> : null;
}
