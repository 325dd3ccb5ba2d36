import { createRecordsStore } from '@/stores/records/recordsStore';

import type { DevEnvironment } from '../devEnvironment';
import { fetchLatestMail } from '../devMail';
import type { Switches } from '../switches';
import { SCENARIOS, writeScenarioRecords, type ScenarioName } from './scenarios';

/** Signs in through the dev server with a new address, so that its resend limit never applies. */
async function signInTestAccount({ apiUrl, services }: DevEnvironment): Promise<void> {
  const email = `dev-${Math.random().toString(36).slice(2, 8)}@example.com`;
  await services.api.requestCode(email);
  const { code } = await fetchLatestMail(apiUrl, email);
  await services.api.verifyCode(email, code);
  createRecordsStore(services.recordStore).save({ account: { email } });
}

/** Replaces the records, the entitlement and the sign-in. The app must be unmounted. */
export async function loadScenario(
  name: ScenarioName,
  environment: DevEnvironment,
  entitlement: Switches['entitlement'] = SCENARIOS[name].entitlement,
): Promise<void> {
  const { services, switches } = environment;
  switches.setState({
    entitlement,
    purchasedAt: services.clock.getNow().toISOString(),
    storageFault: 'none',
  });
  writeScenarioRecords(name, services.recordStore, services.clock.getToday());
  if (SCENARIOS[name].entitlement === 'none') return;
  try {
    await signInTestAccount(environment);
  } catch {
    // Without the dev server, the scenario runs signed out, on the bundled stills and counts.
  }
}
