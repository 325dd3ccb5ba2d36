import { useMemo, useState, type ReactElement } from 'react';
import { useShallow } from 'zustand/react/shallow';

import { catalog } from '@/catalog/catalog';
import { Button } from '@/components/ui/Button';
import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/Sheet';
import { findRatingResult } from '@/engines/training/ratingResult';
import { useRecords } from '@/hooks/useRecords';
import { useRuntime } from '@/hooks/useRuntime';
import { useToday } from '@/hooks/useToday';
import { changeRating } from '@/stores/workout/ratingActions';
import { RATINGS, type Rating } from '@/types/workout';

import { RatingOption } from './RatingOption';
import { RatingResultCard } from './RatingResultCard';
import { formatAnswer } from './ratingSummary';

interface LastRatingProps {
  /** `result` renders only on the day of the rating, and `row` only on later days. */
  variant: 'result' | 'row';
}

/** The latest rating's result, or a row that changes it. */
export function LastRating({ variant }: LastRatingProps): ReactElement | null {
  const runtime = useRuntime();
  const today = useToday();
  const records = useRecords(
    useShallow(
      ({ lastRating, history, training }) => lastRating && { lastRating, history, training },
    ),
  );
  const result = useMemo(() => records && findRatingResult(records, catalog), [records]);
  const [isChanging, setIsChanging] = useState(false);
  const isResultVariant = variant === 'result';
  if (!result || (result.ratedOn === today) !== isResultVariant) return null;

  const answer = formatAnswer(result, today);
  const openSheet = (): void => setIsChanging(true);
  const closeSheet = (): void => setIsChanging(false);

  function submitRating(rating: Rating): void {
    closeSheet();
    changeRating(runtime, rating);
  }

  return (
    <>
      {isResultVariant ? (
        <RatingResultCard result={result} onChangeAnswer={openSheet} />
      ) : (
        <ListCard>
          <ListRow
            title="Change my answer"
            description={answer}
            icon="arrow-undo-outline"
            onPress={openSheet}
          />
        </ListCard>
      )}
      {isChanging && (
        <Sheet
          title="How did that feel?"
          text={`${answer} A new answer takes its place.`}
          onClose={closeSheet}
          actions={<Button title="Keep my answer" variant="link" onPress={closeSheet} />}
        >
          {RATINGS.filter((rating) => rating !== result.rating).map((rating) => (
            <RatingOption
              key={rating}
              rating={rating}
              isCompact
              onPress={() => submitRating(rating)}
            />
          ))}
        </Sheet>
      )}
    </>
  );
}
