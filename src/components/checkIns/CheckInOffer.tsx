import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { OfferRow } from '@/components/home/OfferRow';
import { PictureRow } from '@/components/ui/PictureRow';
import { isSameMilestone } from '@/engines/checkIns/milestones';
import { useRecords } from '@/hooks/useRecords';
import { useRuntime } from '@/hooks/useRuntime';
import { declineCheckIn } from '@/stores/checkIns/checkInActions';

import { formatOffer } from './checkInText';
import { useOpenCheckIn } from './useCheckIns';

function openCheckIn(): void {
  router.navigate('/check-in');
}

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
      onPress={openCheckIn}
      declineLabel="No check-in, thanks"
      onDecline={() => declineCheckIn(runtime, checkIn.milestone)}
    />
  );
}

/** The offer on Progress and in the recap, which stays until she takes it or its milestone closes. */
export function CheckInRow(): ReactElement | null {
  const checkIn = useOpenCheckIn();
  if (!checkIn || checkIn.result) return null;
  return (
    <PictureRow
      {...formatOffer(checkIn)}
      exerciseId={checkIn.hold.id}
      pictureWidth={72}
      onPress={openCheckIn}
    />
  );
}
