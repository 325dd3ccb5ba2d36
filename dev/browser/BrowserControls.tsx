import type { ReactElement, ReactNode } from 'react';

import { TimePickerContext, type TimePickerProps } from '@/components/fields/TimePicker';
import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import { sizes, textStyles, useTheme } from '@/theme';

function BrowserTimePicker({ label, time, onChange }: TimePickerProps): ReactElement {
  const { name: colorScheme, colors } = useTheme();
  const { fontFamily, fontSize } = textStyles.title;
  return (
    <ListCard>
      <ListRow
        title={label}
        icon="time-outline"
        trailing={
          <input
            type="time"
            aria-label={label}
            value={time}
            // The value is empty while a part of the time is missing.
            onChange={({ target }) => target.value && onChange(target.value)}
            style={{
              height: sizes.target,
              border: 0,
              background: 'none',
              color: colors.primary,
              colorScheme,
              fontFamily,
              fontSize,
            }}
          />
        }
      />
    </ListCard>
  );
}

/** Hands in the controls that a phone has and React Native for the web lacks. */
export function BrowserControls({ children }: { children: ReactNode }): ReactElement {
  return <TimePickerContext value={BrowserTimePicker}>{children}</TimePickerContext>;
}
