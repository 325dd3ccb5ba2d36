import { useEffect, useState, type ReactElement } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { App } from '@/App';
import { ThemeProvider } from '@/components/app/ThemeProvider';

import type { DevEnvironment } from './devEnvironment';
import { DevTools } from './panel/DevTools';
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
  const [scenarioRequest, setScenarioRequest] = useState(() => getLaunchRequest(environment));

  useEffect(() => {
    if (!scenarioRequest) return;
    void loadScenario(scenarioRequest.name, environment, scenarioRequest.entitlement).then(() =>
      setScenarioRequest(undefined),
    );
  }, [environment, scenarioRequest]);

  return (
    <SafeAreaProvider>
      {!scenarioRequest && <App services={environment.services} />}
      <ThemeProvider appearance={environment.services.appearance}>
        <DevTools
          environment={environment}
          onSelectScenario={(name) => setScenarioRequest({ name })}
        />
      </ThemeProvider>
    </SafeAreaProvider>
  );
}
