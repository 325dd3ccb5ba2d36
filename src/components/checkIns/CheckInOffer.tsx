import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { OfferRow } from '@/components/home/OfferRow';
import { isSameMilestone } from '@/engines/checkIns/milestones';
import { useRecords } from '@/hooks/useRecords';
import { useRuntime } from '@/hooks/useRuntime';
import { declineCheckIn } from '@/stores/checkIns/checkInActions';

import { formatOffer } from './checkInText';
import { useOpenCheckIn } from './useCheckIns';

/** Home's offer, which she can decline. */
export function CheckInOffer(): ReactElement | null {
  const runtime = useRuntime();
  const checkIn = useOpenCheckIn();
  const declinedMilestone = useRecords((records) => records.checkIns.declinedMilestone);
  if (!checkIn || checkIn.result) return null;
  if (declinedMilestone && isSameMilestone(declinedMilestone, checkIn.milestone)) return null;
  return (
    <OfferRow
      {...formatOffer(checkIn)}
      exerciseId={checkIn.hold.id}
      onPress={() => router.navigate('/check-in')}
      declineLabel="No check-in, thanks"
      onDecline={() => declineCheckIn(runtime, checkIn.milestone)}
    />
  );
}
