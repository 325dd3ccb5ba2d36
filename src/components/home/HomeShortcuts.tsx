import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';

import { QuickWorkoutSheet } from '@/components/exercises/QuickWorkoutSheet';
import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import { hasQuickVersion } from '@/engines/builder/quickWorkout';
import { useHomeState } from '@/hooks/useHomeState';
import { useRecords } from '@/hooks/useRecords';
import { useUser } from '@/hooks/useUser';
import { usePlanDraft } from '@/hooks/useWorkoutDraft';
import { CHALLENGE_DAY_COUNT } from '@/types/catalog';

export function HomeShortcuts(): ReactElement {
  const user = useUser();
  const draft = usePlanDraft();
  const isWorkoutDue = useHomeState().kind === 'workoutDay';
  const hasChallenge = useRecords((records) => records.activeEnrollments.length > 0);
  const [isQuickSheetOpen, setIsQuickSheetOpen] = useState(false);

  return (
    <>
      <ListCard>
        {isWorkoutDue && hasQuickVersion(draft.exercises, user) && (
          <ListRow
            icon="timer-outline"
            title="Short on time?"
            description="About 5 minutes, and it still counts."
            onPress={() => setIsQuickSheetOpen(true)}
          />
        )}
        {!hasChallenge && (
          <ListRow
            icon="flag-outline"
            title={`Try a ${CHALLENGE_DAY_COUNT}-day challenge`}
            description="A few extra minutes a day."
            onPress={() => router.navigate('/challenges')}
          />
        )}
        <ListRow
          icon="search-outline"
          title="Browse exercises"
          onPress={() => router.navigate('/exercises')}
        />
      </ListCard>
      {isQuickSheetOpen && (
        <QuickWorkoutSheet draft={draft} onClose={() => setIsQuickSheetOpen(false)} />
      )}
    </>
  );
}
