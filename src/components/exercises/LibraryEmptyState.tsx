import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { catalog } from '@/catalog/catalog';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { searchExercises } from '@/engines/exercises/search';
import { formatCount } from '@/text/format';
import { spacing } from '@/theme';

interface LibraryEmptyStateProps {
  searchText: string;
  onClearArea: () => void;
  onClearSearch: () => void;
}

/** Has no picture, so that its text and button stay above the keyboard. */
export function LibraryEmptyState({
  searchText,
  onClearArea,
  onClearSearch,
}: LibraryEmptyStateProps): ReactElement {
  const matchCount = searchExercises({ text: searchText }, catalog).length;
  const hasMatchInOtherArea = matchCount > 0;

  return (
    <Card style={styles.card}>
      <Text variant="title" role="heading" align="center">
        {hasMatchInOtherArea ? 'None in this area' : 'No exercise by that name'}
      </Text>
      <Text variant="bodySmall" color="textMuted" align="center" style={styles.text}>
        {hasMatchInOtherArea
          ? `We found ${formatCount(matchCount, 'exercise')} in other areas.`
          : 'Try one word, such as bridge or plank, or browse by area.'}
      </Text>
      <Button
        title={hasMatchInOtherArea ? 'Search all areas' : 'Clear search'}
        variant="tonal"
        onPress={hasMatchInOtherArea ? onClearArea : onClearSearch}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xxs },
  text: { marginBottom: spacing.xs },
});
