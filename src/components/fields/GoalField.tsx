import { Fragment, type ReactElement } from 'react';
import { useController } from 'react-hook-form';

import { Text } from '@/components/ui/Text';
import { GOAL_LABELS } from '@/text/labels';
import { GOALS, type Goal } from '@/types/profile';

import type { AnswerValues } from './answerValues';
import { FieldGroup } from './FieldGroup';
import { PictureChoice } from './PictureChoice';

const GOAL_OPTIONS: Record<Goal, { description: string; exerciseId: string }> = {
  belly: { description: 'Deep core strength', exerciseId: 'hundred' },
  glutes: { description: 'Strong, steady hips', exerciseId: 'bridge' },
  back: { description: 'Support for your spine', exerciseId: 'swan-press' },
  posture: { description: 'Sit and stand tall', exerciseId: 'spine-twist' },
};

export function GoalField(): ReactElement {
  const { field, fieldState } = useController<AnswerValues, 'goal'>({
    name: 'goal',
    rules: { required: 'Choose a goal' },
  });
  return (
    <FieldGroup label="Goal" error={fieldState.error?.message}>
      {GOALS.map((goal) => (
        <Fragment key={goal}>
          <PictureChoice
            title={GOAL_LABELS[goal]}
            {...GOAL_OPTIONS[goal]}
            isSelected={goal === field.value}
            onPress={() => field.onChange(goal)}
          />
          {goal === 'belly' && field.value === 'belly' && (
            <Text variant="caption" color="textMuted" align="center">
              Pilates strengthens the deep belly muscles. It doesn't burn fat from one spot.
            </Text>
          )}
        </Fragment>
      ))}
    </FieldGroup>
  );
}
