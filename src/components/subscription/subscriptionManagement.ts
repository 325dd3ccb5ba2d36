import { Linking, Platform } from 'react-native';

import { showToast } from '@/components/ui/Toast';

const MANAGEMENT_URL =
  Platform.OS === 'ios'
    ? 'https://apps.apple.com/account/subscriptions'
    : 'https://play.google.com/store/account/subscriptions';

export function openSubscriptionManagement(): void {
  Linking.openURL(MANAGEMENT_URL).catch(() =>
    showToast("Couldn't open the store", "Look for Subscriptions in your phone's store app."),
  );
}
