import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { LESSONS } from '@/catalog/lessons';
import { TileRow } from '@/components/classes/TileRow';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { useRecords } from '@/hooks/useRecords';

const TILE_WIDTH = 110;

export function LessonTiles(): ReactElement {
  const finishedIds = useRecords((records) => records.lessons.finishedIds);
  const tiles = LESSONS.map(({ id, title, coverExerciseId }) => ({
    title,
    coverExerciseId,
    isFinished: finishedIds.includes(id),
    open: () => router.navigate(`/lesson/${id}`),
  }));
  return (
    <>
      <SectionHeader title="First lessons" detail="3 min each" />
      <TileRow tiles={tiles} tileWidth={TILE_WIDTH} />
    </>
  );
}
