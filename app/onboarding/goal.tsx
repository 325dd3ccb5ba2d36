import type { ReactElement } from 'react';

import { GoalField } from '@/components/fields/GoalField';
import { QuestionScreen } from '@/components/onboarding/QuestionScreen';

export default function GoalRoute(): ReactElement {
  return (
    <QuestionScreen
      question="goal"
      title="What is your main goal?"
      subtitle="Pick one. You can change it later."
    >
      <GoalField />
    </QuestionScreen>
  );
}
