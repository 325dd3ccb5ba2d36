import type { ReactElement } from 'react';

import { SessionsPerWeekField } from '@/components/fields/SessionsPerWeekField';
import { QuestionScreen } from '@/components/onboarding/QuestionScreen';

export default function FrequencyRoute(): ReactElement {
  return (
    <QuestionScreen
      question="frequency"
      title="How many days a week?"
      subtitle="Choose what fits an ordinary week."
    >
      <SessionsPerWeekField />
    </QuestionScreen>
  );
}
