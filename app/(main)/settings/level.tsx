import type { ReactElement } from 'react';

import { LevelField } from '@/components/fields/LevelField';
import { PlanFormScreen } from '@/components/settings/PlanFormScreen';

export default function LevelSettingsRoute(): ReactElement {
  return (
    <PlanFormScreen
      title="Level"
      subtitle="Your level decides how demanding new moves can be. The moves you know stay."
    >
      <LevelField />
    </PlanFormScreen>
  );
}
