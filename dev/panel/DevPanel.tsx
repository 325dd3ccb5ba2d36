import { useEffect, useState, useSyncExternalStore, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { formatDate } from '@/text/formatDate';
import { spacing } from '@/theme';

import type { DevEnvironment } from '../devEnvironment';
import { fetchLatestMail } from '../devMail';
import { SCENARIOS, type ScenarioName } from '../scenarios/scenarios';
import { SWITCH_OPTIONS } from '../switches';

const SWITCH_TITLES: Record<keyof typeof SWITCH_OPTIONS, string> = {
  entitlement: 'Entitlement',
  billingFault: 'Billing fault',
  reminderPermission: 'Notification permission',
  networkType: 'Reported network type',
  storageFault: 'Storage fault',
};

const DAY_STEPS = [-1, 1, 7, 15];
const PLAYBACK_RATES = [1, 2, 8, 16];

interface OptionGroupProps<Option> {
  title: string;
  options: readonly Option[];
  value?: Option;
  onSelect: (option: Option) => void;
}

function OptionGroup<Option extends string | number>({
  title,
  options,
  value,
  onSelect,
}: OptionGroupProps<Option>): ReactElement {
  return (
    <View role="radiogroup" aria-label={title}>
      <Text variant="overline">{title}</Text>
      <View style={styles.options}>
        {options.map((option) => (
          <Chip
            key={option}
            title={String(option)}
            isSelected={option === value}
            onPress={() => onSelect(option)}
          />
        ))}
      </View>
    </View>
  );
}

function useLatestCodeText(apiUrl: string): string {
  const [text, setText] = useState('Looking for the latest sign-in code…');
  useEffect(() => {
    fetchLatestMail(apiUrl).then(
      ({ to, code }) => setText(`Latest sign-in code: ${code}, sent to ${to}`),
      () => setText(`No sign-in code from ${apiUrl}`),
    );
  }, [apiUrl]);
  return text;
}

interface DevPanelProps {
  environment: DevEnvironment;
  onSelectScenario: (name: ScenarioName) => void;
  onClose: () => void;
}

export function DevPanel({ environment, onSelectScenario, onClose }: DevPanelProps): ReactElement {
  const { apiUrl, services, switches } = environment;
  const values = useStore(switches);
  const today = useSyncExternalStore(services.clock.subscribe, services.clock.getToday);
  const switchNames = Object.keys(SWITCH_OPTIONS) as (keyof typeof SWITCH_OPTIONS)[];

  function setSwitch(name: keyof typeof SWITCH_OPTIONS, value: string): void {
    const purchasedAt = services.clock.getNow().toISOString();
    switches.setState({ [name]: value, ...(name === 'entitlement' && { purchasedAt }) });
  }

  return (
    <Sheet
      title="Dev panel"
      text={useLatestCodeText(apiUrl)}
      onClose={onClose}
      actions={<Button title="Done" onPress={onClose} />}
    >
      <OptionGroup
        title="Replace the records with a scenario"
        options={Object.keys(SCENARIOS) as ScenarioName[]}
        onSelect={onSelectScenario}
      />
      <OptionGroup
        title={`Add days to ${formatDate(today, 'weekdayDayMonth')}`}
        options={[...DAY_STEPS, 'reset' as const]}
        onSelect={(step) =>
          switches.setState({ dayOffset: step === 'reset' ? 0 : values.dayOffset + step })
        }
      />
      <OptionGroup
        title="Playback speed"
        options={PLAYBACK_RATES}
        value={values.playbackRate}
        onSelect={(playbackRate) => switches.setState({ playbackRate })}
      />
      {switchNames.map((name) => (
        <OptionGroup
          key={name}
          title={SWITCH_TITLES[name]}
          options={SWITCH_OPTIONS[name]}
          value={values[name]}
          onSelect={(value) => setSwitch(name, value)}
        />
      ))}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  options: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.xs },
});
