import { useState, type ReactElement } from 'react';

import { DevHandle } from './DevHandle';
import { DevPanel } from './DevPanel';
import type { DevEnvironment } from '../devEnvironment';
import type { ScenarioName } from '../scenarios/scenarios';

interface DevToolsProps {
  environment: DevEnvironment;
  onSelectScenario: (name: ScenarioName) => void;
}

/** Holds the panel's state beside the app: Expo Router remounts every screen when its root renders. */
export function DevTools({ environment, onSelectScenario }: DevToolsProps): ReactElement {
  const [isPanelOpen, setIsPanelOpen] = useState(false);

  function selectScenario(name: ScenarioName): void {
    setIsPanelOpen(false);
    onSelectScenario(name);
  }

  return (
    <>
      <DevHandle onPress={() => setIsPanelOpen(true)} />
      {isPanelOpen && (
        <DevPanel
          environment={environment}
          onSelectScenario={selectScenario}
          onClose={() => setIsPanelOpen(false)}
        />
      )}
    </>
  );
}
