import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { TopBar } from '@/components/ui/TopBar';
import { formatDate } from '@/text/formatDate';
import { spacing } from '@/theme';
import type { CalendarDate } from '@/types/calendar';

export interface TextDocument {
  title: string;
  updatedOn?: CalendarDate;
  sections: { heading: string; paragraphs: string[] }[];
}

interface DocumentScreenProps {
  content: TextDocument;
  /** Shown between the title and the first section. */
  children?: ReactNode;
}

export function DocumentScreen({ content, children }: DocumentScreenProps): ReactElement {
  const { title, updatedOn, sections } = content;
  return (
    <Screen header={<TopBar />}>
      <Text variant="headline" role="heading">
        {title}
      </Text>
      {updatedOn && (
        <Text variant="caption" color="textMuted">
          Updated {formatDate(updatedOn, 'dayMonthYear')}
        </Text>
      )}
      {children}
      {sections.map(({ heading, paragraphs }) => (
        // The page has no control, so a keyboard scrolls it by moving through the sections.
        <View key={heading} tabIndex={0} style={styles.section}>
          <Text variant="title" role="heading">
            {heading}
          </Text>
          {paragraphs.map((paragraph) => (
            <Text key={paragraph} color="textMuted" selectable>
              {paragraph}
            </Text>
          ))}
        </View>
      ))}
    </Screen>
  );
}

const styles = StyleSheet.create({ section: { gap: spacing.xs, paddingTop: spacing.sm } });
