import { createContext, createElement, use, type ComponentType, type ReactElement } from 'react';
import { Pressable, Switch, type SwitchProps } from 'react-native';

import { useTheme } from '@/theme';

import type { IconName } from './Icon';
import { ListRow } from './ListRow';

/** The switch. An entry point on a platform whose switch ignores the theme provides another. */
export const SwitchContext = createContext<ComponentType<SwitchProps>>(Switch);

interface SwitchRowProps {
  title: string;
  description?: string;
  icon?: IconName;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

/** A list row with the system's switch. The whole row is its touch target. */
export function SwitchRow({
  title,
  description,
  icon,
  isOn,
  onChange,
}: SwitchRowProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Pressable accessible={false} tabIndex={-1} onPress={() => onChange(!isOn)}>
      <ListRow
        title={title}
        description={description}
        icon={icon}
        trailing={createElement(use(SwitchContext), {
          'aria-label': title,
          accessibilityHint: description,
          value: isOn,
          trackColor: { false: colors.controlBorder, true: colors.switchTrack },
          thumbColor: colors.onPrimarySurface,
          ios_backgroundColor: colors.controlBorder,
          onValueChange: onChange,
        })}
      />
    </Pressable>
  );
}
