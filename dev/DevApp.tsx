import { useEffect, useState, type ReactElement } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { App } from '@/App';
import { createThemedStyles } from '@/theme';

import type { DevEnvironment } from './devEnvironment';
import { DevHandle } from './panel/DevHandle';
import { DevPanel } from './panel/DevPanel';
import { loadScenario } from './scenarios/loadScenario';
import { isScenarioName, type ScenarioName } from './scenarios/scenarios';
import type { Switches } from './switches';

interface ScenarioRequest {
  name: ScenarioName;
  entitlement?: Switches['entitlement'];
}

function getLaunchRequest({
  launchParameters,
  switches,
}: DevEnvironment): ScenarioRequest | undefined {
  const name = launchParameters.scenario ?? '';
  if (!isScenarioName(name)) return undefined;
  const hasEntitlementParameter = 'entitlement' in launchParameters;
  return {
    name,
    entitlement: hasEntitlementParameter ? switches.getState().entitlement : undefined,
  };
}

/** The app with the dev panel. The app is unmounted while a scenario replaces its records. */
export function DevApp({ environment }: { environment: DevEnvironment }): ReactElement {
  const styles = useStyles();
  const [scenarioRequest, setScenarioRequest] = useState(() => getLaunchRequest(environment));
  const [isPanelOpen, setIsPanelOpen] = useState(false);

  useEffect(() => {
    if (!scenarioRequest) return;
    void loadScenario(scenarioRequest.name, environment, scenarioRequest.entitlement).then(() =>
      setScenarioRequest(undefined),
    );
  }, [environment, scenarioRequest]);

  function selectScenario(name: ScenarioName): void {
    setIsPanelOpen(false);
    setScenarioRequest({ name });
  }

  return (
    <SafeAreaProvider style={styles.root}>
      {!scenarioRequest && <App services={environment.services} />}
      <DevHandle onPress={() => setIsPanelOpen(true)} />
      {isPanelOpen && (
        <DevPanel
          environment={environment}
          onSelectScenario={selectScenario}
          onClose={() => setIsPanelOpen(false)}
        />
      )}
    </SafeAreaProvider>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({ root: { backgroundColor: colors.page } }));
