import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';

import { ChoiceRow } from '@/components/ui/ChoiceRow';
import { Icon, type IconName } from '@/components/ui/Icon';
import { SESSION_MINUTES_OPTIONS } from '@/types/profile';

import type { AnswerValues } from './answerValues';
import { ChoiceBadge } from './ChoiceBadge';
import { FieldGroup } from './FieldGroup';

const LENGTH_OPTIONS: Record<
  (typeof SESSION_MINUTES_OPTIONS)[number],
  { description: string; icon: IconName }
> = {
  10: { description: 'Fits the busiest day', icon: 'flash-outline' },
  15: { description: 'Room for a little more', icon: 'time-outline' },
  20: { description: 'Time to settle in', icon: 'leaf-outline' },
};

export function SessionMinutesField(): ReactElement {
  const { field, fieldState } = useController<AnswerValues, 'sessionMinutes'>({
    name: 'sessionMinutes',
    rules: { required: 'Choose a length' },
  });
  return (
    <FieldGroup label="Workout length" error={fieldState.error?.message}>
      {SESSION_MINUTES_OPTIONS.map((minutes) => (
        <ChoiceRow
          key={minutes}
          title={`${minutes} minutes`}
          description={LENGTH_OPTIONS[minutes].description}
          leading={
            <ChoiceBadge>
              <Icon name={LENGTH_OPTIONS[minutes].icon} size={24} />
            </ChoiceBadge>
          }
          isSelected={minutes === field.value}
          onPress={() => field.onChange(minutes)}
        />
      ))}
    </FieldGroup>
  );
}
