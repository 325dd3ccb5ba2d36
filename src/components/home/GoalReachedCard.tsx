import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { CardHeading } from '@/components/ui/CardHeading';
import { formatDate } from '@/engines/text/formatDate';
import { usePlanRecords } from '@/hooks/useRecords';
import { useToday } from '@/hooks/useToday';

export function GoalReachedCard(): ReactElement | null {
  const today = useToday();
  const { plan } = usePlanRecords();

  if (today < plan.estimatedGoalDate) return null;
  return (
    <Card>
      <CardHeading
        title="You've reached your goal date"
        text={`This plan began on ${formatDate(plan.startDate, 'dayMonthYear')}. It carries on as it is, or you can choose what to work on next.`}
      />
      <Button
        title="Set a new goal"
        variant="tonal"
        onPress={() => router.navigate('/settings/goal')}
      />
    </Card>
  );
}
