import type { ReactElement } from 'react';

import { ListCard } from '@/components/ui/ListCard';
import { usePlanRecords } from '@/hooks/useRecords';
import { formatAreas } from '@/text/format';
import { GOAL_LABELS, LEVEL_LABELS } from '@/text/labels';

import { LinkRow } from './LinkRow';
import { ReminderRows } from './ReminderRows';
import { formatSchedule } from './settingsLabels';

export function PlanSection(): ReactElement {
  const { profile, plan } = usePlanRecords();
  return (
    <ListCard title="Your plan">
      <LinkRow
        title="Goal"
        value={GOAL_LABELS[profile.goal]}
        icon="compass-outline"
        href="/settings/goal"
      />
      <LinkRow
        title="Areas"
        value={formatAreas(profile.areas)}
        icon="grid-outline"
        href="/settings/areas"
      />
      <LinkRow
        title="Level"
        value={LEVEL_LABELS[profile.level]}
        icon="trending-up-outline"
        href="/settings/level"
      />
      <LinkRow
        title="Schedule"
        value={formatSchedule(plan.weekDays, profile.sessionMinutes)}
        icon="calendar-clear-outline"
        href="/settings/schedule"
      />
      <ReminderRows />
    </ListCard>
  );
}
