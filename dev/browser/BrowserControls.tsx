import type { ReactElement, ReactNode } from 'react';
import { Switch, type SwitchProps } from 'react-native';

import { TimePickerContext, type TimePickerProps } from '@/components/fields/TimePicker';
import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import { SwitchContext } from '@/components/ui/SwitchRow';
import { sizes, textStyles, useTheme } from '@/theme';

const SWITCH_HEIGHT = 24;

function BrowserTimePicker({ label, time, onChange }: TimePickerProps): ReactElement {
  const { name: colorScheme, colors } = useTheme();
  const { fontFamily, fontSize } = textStyles.title;
  return (
    <ListCard>
      <ListRow
        title={label}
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

/** React Native for the web paints the thumb teal while on, unless a prop of its own is set. */
function BrowserSwitch(props: SwitchProps): ReactElement {
  const browserProps = { activeThumbColor: props.thumbColor, style: { height: SWITCH_HEIGHT } };
  return <Switch {...props} {...browserProps} />;
}

/** Hands in stand-ins for the phone's system controls. */
export function BrowserControls({ children }: { children: ReactNode }): ReactElement {
  return (
    <TimePickerContext value={BrowserTimePicker}>
      <SwitchContext value={BrowserSwitch}>{children}</SwitchContext>
    </TimePickerContext>
  );
}
