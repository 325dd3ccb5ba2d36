import type { ReactElement } from 'react';

import { AboutSection } from '@/components/settings/AboutSection';
import { AccountSection } from '@/components/settings/AccountSection';
import { AppearanceSection } from '@/components/settings/AppearanceSection';
import { DataSection } from '@/components/settings/DataSection';
import { PlanSection } from '@/components/settings/PlanSection';
import { WorkoutsSection } from '@/components/settings/WorkoutsSection';
import { SubscriptionSection } from '@/components/subscription/SubscriptionSection';
import { Screen } from '@/components/ui/Screen';

export default function SettingsRoute(): ReactElement {
  return (
    <Screen
      title="Settings"
      firstColumn={
        <>
          <PlanSection />
          <WorkoutsSection />
          <AppearanceSection />
        </>
      }
    >
      <SubscriptionSection />
      <DataSection />
      <AccountSection />
      <AboutSection />
    </Screen>
  );
}
