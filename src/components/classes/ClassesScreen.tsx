import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { LessonTiles } from '@/components/lessons/LessonTiles';
import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { SplitRow } from '@/components/ui/SplitRow';
import { Text } from '@/components/ui/Text';
import { TopBar } from '@/components/ui/TopBar';
import { useIsWide } from '@/components/ui/useIsWide';
import { spacing } from '@/theme';

import { CustomClassCard } from './CustomClassCard';
import { ReadyMadeRows } from './ReadyMadeRows';
import { TileRow } from './TileRow';
import { useReadyMadeCards } from './useReadyMadeCards';

const READY_MADE_TILE_WIDTH = 144;

function ReadyMadeTiles(): ReactElement {
  const readyMadeCards = useReadyMadeCards();
  return (
    <>
      <SplitRow>
        <Text variant="title" role="heading">
          Ready-made
        </Text>
        <Button
          title={`See all ${readyMadeCards.length}`}
          variant="link"
          onPress={() => router.navigate('/ready-made')}
          style={styles.link}
        />
      </SplitRow>
      <TileRow tiles={readyMadeCards} tileWidth={READY_MADE_TILE_WIDTH} />
    </>
  );
}

export function ClassesScreen(): ReactElement {
  const isWide = useIsWide();
  return (
    <Screen
      header={<TopBar title="Classes" />}
      firstColumn={
        <>
          <CustomClassCard />
          {isWide && <LessonTiles />}
        </>
      }
    >
      {isWide ? (
        <>
          <SectionHeader title="Ready-made" />
          <ReadyMadeRows />
        </>
      ) : (
        <>
          <ReadyMadeTiles />
          <LessonTiles />
        </>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  link: { marginVertical: -spacing.sm, marginRight: -spacing.sm },
});
