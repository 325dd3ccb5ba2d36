import { useState, type ReactElement } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import { catalog } from '@/catalog/catalog';
import { AreaFilter } from '@/components/ui/AreaFilter';
import { columnLayout } from '@/components/ui/Column';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { TextField } from '@/components/ui/TextField';
import { TopBar } from '@/components/ui/TopBar';
import { useAnnouncement } from '@/components/ui/useAnnouncement';
import { LIST_WINDOW_SIZE } from '@/components/ui/VirtualizedListCard';
import { searchExercises } from '@/engines/exercises/search';
import { formatCount } from '@/text/format';
import { spacing } from '@/theme';
import type { Area } from '@/types/catalog';

import { LibraryEmptyState } from './LibraryEmptyState';
import { LibraryRow } from './LibraryRow';

/** The rows that a phone shows without scrolling. */
const INITIAL_ROW_COUNT = 8;

export function LibraryScreen(): ReactElement {
  const [searchText, setSearchText] = useState('');
  const [area, setArea] = useState<Area>();
  const exercises = searchExercises({ text: searchText, area }, catalog);
  const countText = formatCount(exercises.length, 'exercise');
  useAnnouncement(countText);

  return (
    <Screen
      header={
        <>
          <TopBar title="Exercises" />
          <TextField
            label="Search exercises"
            placeholder="Search by name or area"
            icon="search-outline"
            value={searchText}
            onChangeText={setSearchText}
            autoCapitalize="none"
            autoCorrect={false}
            clearButtonMode="while-editing"
            enterKeyHint="search"
          />
          <AreaFilter area={area} onChange={setArea} />
        </>
      }
      list={
        <FlatList
          // The key scrolls the list back to its start when the area changes.
          key={area}
          data={exercises}
          keyExtractor={(exercise) => exercise.id}
          renderItem={({ item }) => <LibraryRow exercise={item} />}
          initialNumToRender={INITIAL_ROW_COUNT}
          windowSize={LIST_WINDOW_SIZE}
          keyboardDismissMode="on-drag"
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[columnLayout, styles.list]}
          ListHeaderComponent={
            exercises.length > 0 ? <Text variant="overline">{countText}</Text> : null
          }
          ListEmptyComponent={
            <LibraryEmptyState
              searchText={searchText}
              onClearArea={() => setArea(undefined)}
              onClearSearch={() => setSearchText('')}
            />
          }
        />
      }
    />
  );
}

const styles = StyleSheet.create({ list: { gap: spacing.xs, paddingBottom: spacing.lg } });
