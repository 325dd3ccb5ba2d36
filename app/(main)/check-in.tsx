import { Redirect } from 'expo-router';
import type { ReactElement } from 'react';

import { CheckInScreen } from '@/components/checkIns/CheckInScreen';
import { useOpenCheckIn } from '@/components/checkIns/useCheckIns';
import { EntitlementGate } from '@/components/subscription/EntitlementGate';
import { useRecords } from '@/hooks/useRecords';

export default function CheckInRoute(): ReactElement {
  const checkIn = useOpenCheckIn();
  const areCautionsLost = useRecords((records) => records.preferences.areCautionsLost);

  if (areCautionsLost) return <Redirect href="/check-cautions" />;
  if (!checkIn) return <Redirect href="/check-ins" />;
  return (
    <EntitlementGate>
      <CheckInScreen key={checkIn.hold.id} checkIn={checkIn} />
    </EntitlementGate>
  );
}
