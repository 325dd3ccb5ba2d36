import type { ReactElement } from 'react';

import { SessionMinutesField } from '@/components/fields/SessionMinutesField';
import { QuestionScreen } from '@/components/onboarding/QuestionScreen';

export default function LengthRoute(): ReactElement {
  return (
    <QuestionScreen
      question="length"
      title="How long have you got?"
      subtitle="Warm-up and cool-down are included."
    >
      <SessionMinutesField />
    </QuestionScreen>
  );
}
