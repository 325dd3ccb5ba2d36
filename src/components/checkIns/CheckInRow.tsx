import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { PictureRow } from '@/components/ui/PictureRow';

import { formatOffer } from './checkInText';
import { useOpenCheckIn } from './useCheckIns';

/** The offer on Progress and in the recap, which stays until she takes it or its milestone closes. */
export function CheckInRow(): ReactElement | null {
  const checkIn = useOpenCheckIn();
  if (!checkIn || checkIn.result) return null;
  return (
    <PictureRow
      {...formatOffer(checkIn)}
      exerciseId={checkIn.hold.id}
      pictureWidth={72}
      onPress={() => router.navigate('/check-in')}
    />
  );
}
