import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { spacing } from '@/theme';

interface PaywallLinksProps {
  isRestoring: boolean;
  onRestore: () => void;
}

export function PaywallLinks({ isRestoring, onRestore }: PaywallLinksProps): ReactElement {
  return (
    <View style={styles.links}>
      <Button
        title="Restore purchases"
        variant="link"
        style={styles.link}
        isBusy={isRestoring}
        onPress={onRestore}
      />
      <Button
        title="Terms"
        variant="link"
        style={styles.link}
        onPress={() => router.navigate('/terms')}
      />
      <Button
        title="Privacy"
        variant="link"
        style={styles.link}
        onPress={() => router.navigate('/privacy')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  links: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-evenly' },
  link: { paddingHorizontal: spacing.xxs },
});
