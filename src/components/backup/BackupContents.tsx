import type { ReactElement } from 'react';

import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import { formatCount } from '@/text/format';
import { GOAL_LABELS } from '@/text/labels';
import type { HistorySummary } from '@/types/history';
import type { RecordSnapshot } from '@/types/records';

interface BackupContentsProps {
  title: string;
  records: Pick<RecordSnapshot, 'profile' | 'enrollments'>;
  summary: HistorySummary;
}

export function BackupContents({ title, records, summary }: BackupContentsProps): ReactElement {
  const { profile, enrollments } = records;
  const activeCount = enrollments.filter(({ status }) => status === 'active').length;
  const completedCount = enrollments.filter(({ status }) => status === 'completed').length;
  return (
    <ListCard title={title}>
      <ListRow title="Plan" value={GOAL_LABELS[profile.goal]} icon="compass-outline" />
      <ListRow
        title="History"
        value={formatCount(summary.completedWorkoutCount, 'workout')}
        icon="checkmark-circle-outline"
      />
      <ListRow
        title="Active days"
        value={formatCount(summary.activeDayCount, 'day')}
        icon="calendar-clear-outline"
      />
      <ListRow
        title="Challenges"
        value={`${activeCount} active, ${completedCount} completed`}
        icon="flag-outline"
      />
    </ListCard>
  );
}
