import type { ReactElement } from 'react';

import { catalog } from '@/catalog/catalog';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { searchExercises } from '@/engines/plan/exerciseSearch';
import { formatCount } from '@/engines/text/format';

interface LibraryEmptyStateProps {
  searchText: string;
  onClearArea: () => void;
  onClearSearch: () => void;
}

export function LibraryEmptyState({
  searchText,
  onClearArea,
  onClearSearch,
}: LibraryEmptyStateProps): ReactElement {
  const matchCount = searchExercises({ text: searchText }, catalog).length;

  if (matchCount > 0) {
    return (
      <EmptyState
        title="None in this area"
        text={`We found ${formatCount(matchCount, 'exercise')} in other areas.`}
      >
        <Button title="Search all areas" variant="tonal" onPress={onClearArea} />
      </EmptyState>
    );
  }
  return (
    <EmptyState
      title="No exercise by that name"
      text="Try one word, such as bridge or plank, or browse by area."
    >
      <Button title="Clear search" variant="tonal" onPress={onClearSearch} />
    </EmptyState>
  );
}
