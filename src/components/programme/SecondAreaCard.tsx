import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { CardHeading } from '@/components/ui/CardHeading';
import { suggestSecondArea } from '@/engines/programme/secondArea';
import { useUser } from '@/hooks/useUser';
import { AREA_LABELS } from '@/text/labels';

export function SecondAreaCard(): ReactElement | null {
  const area = suggestSecondArea(useUser());
  if (!area) return null;
  return (
    <Card>
      <CardHeading
        title="Ready for more variety?"
        text={`One area has only so many moves. ${AREA_LABELS[area]} would go well with it.`}
      />
      <Button
        title="Add a second area"
        variant="tonal"
        onPress={() => router.navigate('/settings/areas')}
      />
    </Card>
  );
}
