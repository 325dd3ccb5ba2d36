import type { ReactElement } from 'react';

import { AboutSection } from '@/components/settings/AboutSection';
import { AccountSection } from '@/components/settings/AccountSection';
import { DataSection } from '@/components/settings/DataSection';
import { PlanSection } from '@/components/settings/PlanSection';
import { WorkoutsSection } from '@/components/settings/WorkoutsSection';
import { SubscriptionSection } from '@/components/subscription/SubscriptionSection';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';

export default function SettingsRoute(): ReactElement {
  return (
    <Screen>
      <Text variant="display" role="heading">
        Settings
      </Text>
      <PlanSection />
      <WorkoutsSection />
      <SubscriptionSection />
      <DataSection />
      <AccountSection />
      <AboutSection />
    </Screen>
  );
}
