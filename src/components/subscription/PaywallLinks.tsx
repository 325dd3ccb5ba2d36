import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';

interface PaywallLinksProps {
  isRestoring: boolean;
  onRestore: () => void;
}

export function PaywallLinks({ isRestoring, onRestore }: PaywallLinksProps): ReactElement {
  return (
    <View style={styles.links}>
      <Button title="Restore purchases" variant="link" isBusy={isRestoring} onPress={onRestore} />
      <Button title="Terms" variant="link" onPress={() => router.navigate('/terms')} />
      <Button title="Privacy" variant="link" onPress={() => router.navigate('/privacy')} />
    </View>
  );
}

const styles = StyleSheet.create({
  links: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center' },
});
