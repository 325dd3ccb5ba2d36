import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { CardHeading } from '@/components/ui/CardHeading';
import { spacing } from '@/theme';

interface SuggestionCardProps {
  title: string;
  text: string;
  acceptTitle: string;
  declineTitle: string;
  onAnswer: (isAccepted: boolean) => void;
  children?: ReactNode;
}

export function SuggestionCard({
  title,
  text,
  acceptTitle,
  declineTitle,
  onAnswer,
  children,
}: SuggestionCardProps): ReactElement {
  return (
    <Card>
      <CardHeading title={title} text={text} />
      {children}
      <View style={styles.actions}>
        <Button title={acceptTitle} variant="tonal" onPress={() => onAnswer(true)} />
        <Button title={declineTitle} variant="link" onPress={() => onAnswer(false)} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({ actions: { marginBottom: -spacing.sm } });
