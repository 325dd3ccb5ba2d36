import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';

import { LEVEL_LABELS } from '@/text/labels';
import { LEVELS, type Level } from '@/types/profile';

import type { AnswerValues } from './answerValues';
import { FieldGroup } from './FieldGroup';
import { PictureChoice } from './PictureChoice';

const LEVEL_OPTIONS: Record<Level, { description: string; exerciseId: string }> = {
  new: { description: 'Start with the gentlest exercises', exerciseId: 'knee-folds' },
  returning: { description: 'Add a few stronger ones', exerciseId: 'bird-dog' },
};

export function LevelField(): ReactElement {
  const { field, fieldState } = useController<AnswerValues, 'level'>({
    name: 'level',
    rules: { required: 'Choose your level' },
  });
  return (
    <FieldGroup label="Level" error={fieldState.error?.message}>
      {LEVELS.map((level) => (
        <PictureChoice
          key={level}
          title={LEVEL_LABELS[level]}
          {...LEVEL_OPTIONS[level]}
          isSelected={level === field.value}
          onPress={() => field.onChange(level)}
        />
      ))}
    </FieldGroup>
  );
}
