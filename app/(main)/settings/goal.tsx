import type { ReactElement } from 'react';

import { GoalAreaFormNotice } from '@/components/fields/GoalAreaFormNotice';
import { GoalField } from '@/components/fields/GoalField';
import { PlanFormScreen } from '@/components/settings/PlanFormScreen';

export default function GoalSettingsRoute(): ReactElement {
  return (
    <PlanFormScreen
      title="Goal"
      subtitle="Your goal decides the move that your programme leads to."
      notice={<GoalAreaFormNotice />}
    >
      <GoalField />
    </PlanFormScreen>
  );
}
