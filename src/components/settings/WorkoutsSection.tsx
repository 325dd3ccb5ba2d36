import type { ReactElement } from 'react';

import { catalog } from '@/catalog/catalog';
import { COACH_MODE_LABELS } from '@/components/coach/coachLabels';
import { formatCautions } from '@/components/exercises/exerciseText';
import { ListCard } from '@/components/ui/ListCard';
import { listHiddenExercises } from '@/engines/exercises/exclusion';
import { useRecords } from '@/hooks/useRecords';

import { LinkRow } from './LinkRow';

export function WorkoutsSection(): ReactElement {
  const preferences = useRecords((records) => records.preferences);
  const coachMode = useRecords((records) => records.coach.mode);
  return (
    <ListCard title="Your workouts">
      <LinkRow
        title="Coach"
        value={COACH_MODE_LABELS[coachMode]}
        icon="volume-medium-outline"
        href="/settings/coach"
      />
      <LinkRow
        title="Go easy on my…"
        value={formatCautions(preferences.cautions) || 'None'}
        icon="heart-outline"
        href="/settings/cautions"
      />
      <LinkRow
        title="Hidden exercises"
        value={String(listHiddenExercises(preferences, catalog).length || 'None')}
        icon="eye-off-outline"
        href="/settings/hidden-exercises"
      />
    </ListCard>
  );
}
