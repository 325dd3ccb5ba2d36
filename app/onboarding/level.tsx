import type { ReactElement } from 'react';

import { LevelField } from '@/components/fields/LevelField';
import { CautionChips } from '@/components/onboarding/CautionChips';
import { QuestionScreen } from '@/components/onboarding/QuestionScreen';

export default function LevelRoute(): ReactElement {
  return (
    <QuestionScreen
      question="level"
      title="Where are you starting?"
      subtitle="Your ratings fine-tune it after each workout."
    >
      <LevelField />
      <CautionChips />
    </QuestionScreen>
  );
}
