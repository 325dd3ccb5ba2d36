import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { CardHeading } from '@/components/ui/CardHeading';
import { suggestSecondArea } from '@/engines/programme/secondArea';
import { suggestTargetArea } from '@/engines/programme/target';
import type { User } from '@/engines/training/user';
import { usePlanRecords } from '@/hooks/useRecords';
import { useUser } from '@/hooks/useUser';
import { AREA_LABELS } from '@/text/labels';
import type { Programme } from '@/types/programme';

interface Suggestion {
  title: string;
  text: string;
  actionTitle: string;
}

function findSuggestion(programme: Programme, user: User): Suggestion | undefined {
  const targetArea = suggestTargetArea(programme, user);
  if (targetArea) {
    return {
      title: 'Ready for a new target?',
      text: `You can do this target move already. ${AREA_LABELS[targetArea]} would give you a new one to work towards.`,
      actionTitle: 'Add an area',
    };
  }
  const secondArea = suggestSecondArea(user);
  return (
    secondArea && {
      title: 'Ready for more variety?',
      text: `One area has only so many moves. ${AREA_LABELS[secondArea]} would go well with it.`,
      actionTitle: 'Add a second area',
    }
  );
}

export function AreaSuggestionCard(): ReactElement | null {
  const suggestion = findSuggestion(usePlanRecords().plan, useUser());
  if (!suggestion) return null;
  return (
    <Card>
      <CardHeading title={suggestion.title} text={suggestion.text} />
      <Button
        title={suggestion.actionTitle}
        variant="tonal"
        onPress={() => router.navigate('/settings/areas')}
      />
    </Card>
  );
}
