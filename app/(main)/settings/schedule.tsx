import type { ReactElement } from 'react';

import { SessionMinutesField } from '@/components/fields/SessionMinutesField';
import { PlanFormScreen } from '@/components/settings/PlanFormScreen';
import { WeekDaysField } from '@/components/settings/WeekDaysField';
import { SectionHeader } from '@/components/ui/SectionHeader';

export default function ScheduleSettingsRoute(): ReactElement {
  return (
    <PlanFormScreen title="Schedule" subtitle="Choose two to six days that suit your week.">
      <WeekDaysField />
      <SectionHeader title="Workout length" />
      <SessionMinutesField />
    </PlanFormScreen>
  );
}
