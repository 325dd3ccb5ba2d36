import type { ReactElement } from 'react';

import { AreasField } from '@/components/fields/AreasField';
import { GoalAreaFormNotice } from '@/components/fields/GoalAreaFormNotice';
import { QuestionScreen } from '@/components/onboarding/QuestionScreen';

export default function AreasRoute(): ReactElement {
  return (
    <QuestionScreen
      question="areas"
      title="Where shall we focus?"
      subtitle="Choose one area or several."
      notice={<GoalAreaFormNotice />}
    >
      <AreasField />
    </QuestionScreen>
  );
}
