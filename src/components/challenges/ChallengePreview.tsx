import { router } from 'expo-router';
import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { catalog } from '@/catalog/catalog';
import { WorkoutExerciseList } from '@/components/exercises/WorkoutExerciseList';
import { Button } from '@/components/ui/Button';
import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { TopBar } from '@/components/ui/TopBar';
import { DAY_NUMBERS } from '@/engines/challenges/enrollment';
import { getChallengeWorkout } from '@/engines/swaps/challengeWorkout';
import { usePlanRecords } from '@/hooks/useRecords';
import { useToday } from '@/hooks/useToday';
import { getUser } from '@/stores/plan/planSelectors';
import { AREA_LABELS } from '@/text/labels';
import { spacing } from '@/theme';
import { CHALLENGE_DAY_COUNT, type Challenge } from '@/types/catalog';

import { ChallengeCover } from './ChallengeCover';
import { formatDayLength, INTENSITY_LABELS } from './challengeText';
import { ChallengeWeeks } from './ChallengeWeeks';
import { useChallengeActions } from './useChallengeActions';

/** The bars, the heading and the description. */
const CONTENT_HEIGHT = 400;

/** Challenge Detail before joining. */
export function ChallengePreview({ challenge }: { challenge: Challenge }): ReactElement {
  const records = usePlanRecords();
  const today = useToday();
  const { joinChallenge } = useChallengeActions();
  const days = useMemo(() => {
    const user = getUser(records, today);
    return DAY_NUMBERS.map((day) => getChallengeWorkout(challenge, day, user));
  }, [challenge, records, today]);

  return (
    <Screen
      header={<TopBar />}
      hero={<ChallengeCover challenge={challenge} contentHeight={CONTENT_HEIGHT} />}
      footer={<Button title="Join" icon="add" onPress={() => joinChallenge(challenge.id)} />}
    >
      <View style={styles.heading}>
        <Text variant="overline">
          {AREA_LABELS[challenge.area]} · {CHALLENGE_DAY_COUNT} days
        </Text>
        <Text variant="headline" role="heading">
          {challenge.title}
        </Text>
        <Text color="textMuted">{challenge.description}</Text>
      </View>
      <ListCard>
        <ListRow
          icon="pulse-outline"
          title="Intensity"
          value={INTENSITY_LABELS[challenge.intensity]}
        />
        <ListRow icon="time-outline" title="Each day" value={formatDayLength(days, catalog)} />
        <ListRow icon="calendar-outline" title="Missed days" value="Stay open" />
      </ListCard>
      <ChallengeWeeks challenge={challenge} />
      <WorkoutExerciseList
        title="Day 1"
        exercises={days[0] ?? []}
        onPress={(exerciseId) => router.navigate(`/exercise/${exerciseId}`)}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ heading: { gap: spacing.xxs, paddingVertical: spacing.xxs } });
