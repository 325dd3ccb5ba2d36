import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { openSubscriptionManagement } from '@/components/subscription/subscriptionManagement';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';

/** What a deletion erases and what it leaves. `email` is undefined when nobody is signed in. */
export function DeletionSummary({ email }: { email?: string }): ReactElement {
  return (
    <>
      <ListCard title="Erased for good">
        {email && <ListRow icon="person-outline" title="Your account" description={email} />}
        <ListRow icon="stats-chart-outline" title="Your plan, challenges and progress" />
        <ListRow icon="download-outline" title="Downloads and reminders" />
      </ListCard>
      {!email && (
        <Banner
          icon="person-outline"
          title="You're not signed in"
          text="If you have a Matwell account, it will remain. Sign in first to delete it too."
        >
          <Button title="Sign in" variant="link" onPress={() => router.navigate('/sign-in')} />
        </Banner>
      )}
      <Banner
        icon="card-outline"
        title="This doesn't cancel a subscription"
        text="A subscription goes on until you cancel it in your store account."
      >
        <Button title="Manage subscription" variant="link" onPress={openSubscriptionManagement} />
      </Banner>
    </>
  );
}
