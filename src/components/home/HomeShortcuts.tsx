import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';

import { QuickWorkoutSheet } from '@/components/exercises/QuickWorkoutSheet';
import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import { hasQuickVersion } from '@/engines/builder/quickWorkout';
import { useHomeState } from '@/hooks/useHomeState';
import { useUser } from '@/hooks/useUser';
import { usePlanDraft } from '@/hooks/useWorkoutDraft';

export function HomeShortcuts(): ReactElement {
  const user = useUser();
  const draft = usePlanDraft();
  const isWorkoutDue = useHomeState().kind === 'workoutDay';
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
