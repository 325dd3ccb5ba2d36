import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';

import { ChoiceRow } from '@/components/ui/ChoiceRow';
import { Text } from '@/components/ui/Text';
import { SESSIONS_PER_WEEK_OPTIONS } from '@/types/profile';

import type { AnswerValues } from './answerValues';
import { ChoiceBadge } from './ChoiceBadge';
import { FieldGroup } from './FieldGroup';

const DESCRIPTIONS: Record<(typeof SESSIONS_PER_WEEK_OPTIONS)[number], string> = {
  2: 'A gentle start',
  3: 'A rest day after each',
  4: 'A steady habit',
  5: 'Most days',
  6: 'One day of rest',
};

export function SessionsPerWeekField(): ReactElement {
  const { field, fieldState } = useController<AnswerValues, 'sessionsPerWeek'>({
    name: 'sessionsPerWeek',
    rules: { required: 'Choose how many days' },
  });
  return (
    <FieldGroup label="Workouts a week" error={fieldState.error?.message}>
      {SESSIONS_PER_WEEK_OPTIONS.map((sessionCount) => (
        <ChoiceRow
          key={sessionCount}
          title={`${sessionCount} days a week`}
          description={DESCRIPTIONS[sessionCount]}
          leading={
            <ChoiceBadge>
              <Text variant="figure" color="primary">
                {sessionCount}
              </Text>
            </ChoiceBadge>
          }
          isSelected={sessionCount === field.value}
          onPress={() => field.onChange(sessionCount)}
        />
      ))}
    </FieldGroup>
  );
}
