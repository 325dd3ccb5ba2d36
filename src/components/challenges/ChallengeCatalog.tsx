import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { catalog } from '@/catalog/catalog';
import { AreaFilter } from '@/components/ui/AreaFilter';
import { Button } from '@/components/ui/Button';
import { ExercisePicture } from '@/components/ui/ExercisePicture';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Text } from '@/components/ui/Text';
import { showToast } from '@/components/ui/Toast';
import { Touchable } from '@/components/ui/Touchable';
import { useIsWide } from '@/components/ui/useIsWide';
import { useRecords } from '@/hooks/useRecords';
import { AREA_LABELS } from '@/text/labels';
import { createThemedStyles, radii, spacing, useTheme } from '@/theme';
import { CHALLENGE_DAY_COUNT, type Area, type Challenge } from '@/types/catalog';

import { CardGrid } from './CardGrid';
import { openChallenge } from './challengeLinks';
import { INTENSITY_LABELS } from './challengeText';
import { useChallengeActions } from './useChallengeActions';

function CatalogCard({ challenge }: { challenge: Challenge }): ReactElement {
  const { cardSurface } = useTheme();
  const styles = useStyles();
  const { id, title, area, intensity, coverExerciseId } = challenge;
  const { joinChallenge } = useChallengeActions();
  const isJoined = useRecords((records) =>
    records.activeEnrollments.some((enrollment) => enrollment.challengeId === id),
  );
  const facts = `${AREA_LABELS[area]} · ${INTENSITY_LABELS[intensity]}`;
  const buttonTitle = isJoined ? 'Joined' : 'Join';

  return (
    <View style={[cardSurface, styles.card]}>
      <Touchable label={`${title}, ${facts}`} onPress={() => openChallenge(id)} style={styles.card}>
        <ExercisePicture exerciseId={coverExerciseId} style={styles.picture} />
        <View style={styles.texts}>
          <Text variant="label">{title}</Text>
          <Text variant="caption" color="textMuted">
            {facts}
          </Text>
        </View>
      </Touchable>
      <Button
        title={buttonTitle}
        label={`${buttonTitle} ${title}`}
        variant="tonal"
        icon={isJoined ? 'checkmark' : 'add'}
        onPress={() =>
          joinChallenge(id, () => showToast(`You've joined ${title}`, 'Day 1 is ready.'))
        }
        style={[styles.button, isJoined && styles.joined]}
      />
    </View>
  );
}

export function ChallengeCatalog(): ReactElement {
  const styles = useStyles();
  const isWide = useIsWide();
  const [area, setArea] = useState<Area>();
  const challenges = catalog.challenges.filter((challenge) => !area || challenge.area === area);

  return (
    <View style={styles.section}>
      <SectionHeader title={`Find your next ${CHALLENGE_DAY_COUNT} days`} />
      <AreaFilter area={area} onChange={setArea} />
      <CardGrid columnCount={isWide ? 4 : 2}>
        {challenges.map((challenge) => (
          <CatalogCard key={challenge.id} challenge={challenge} />
        ))}
      </CardGrid>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  section: { gap: spacing.xs, paddingTop: spacing.sm },
  card: { flexGrow: 1 },
  picture: { borderRadius: 0, borderTopLeftRadius: radii.card, borderTopRightRadius: radii.card },
  texts: { paddingHorizontal: spacing.md, paddingTop: spacing.sm },
  button: { margin: spacing.sm, paddingHorizontal: spacing.xs },
  joined: { backgroundColor: colors.successSurface },
}));
