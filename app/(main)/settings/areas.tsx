import type { ReactElement } from 'react';

import { AreasField } from '@/components/fields/AreasField';
import { GoalAreaFormNotice } from '@/components/fields/GoalAreaFormNotice';
import { PlanFormScreen } from '@/components/settings/PlanFormScreen';

export default function AreasSettingsRoute(): ReactElement {
  return (
    <PlanFormScreen
      title="Areas"
      subtitle="Every workout covers each area that you choose."
      notice={<GoalAreaFormNotice />}
    >
      <AreasField />
    </PlanFormScreen>
  );
}
