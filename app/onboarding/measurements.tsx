import type { ReactElement } from 'react';

import { MeasurementsField } from '@/components/fields/MeasurementsField';
import { QuestionScreen } from '@/components/onboarding/QuestionScreen';

export default function MeasurementsRoute(): ReactElement {
  return (
    <QuestionScreen
      question="measurements"
      title="Your height and weight"
      subtitle="Only if you like. They stay on your phone."
      skippedAnswers={{ heightCm: undefined, weightKg: undefined }}
    >
      <MeasurementsField />
    </QuestionScreen>
  );
}
