import { signInTestAccount, TEST_EMAIL } from './fakeApi';
import { pressControl, renderApp, typeText } from './renderApp';
import { createTestEnvironment } from './testEnvironment';

/** How long `delayNextCall` holds a request. */
export const SERVER_DELAY_MS = 8000;

export async function renderSignedIn(url, { hasExpired = false } = {}) {
  const environment = createTestEnvironment();
  signInTestAccount(environment.services);
  if (hasExpired) await environment.services.tokenStore.clear();
  return renderApp({ environment, url });
}

export async function requestCode(email = TEST_EMAIL) {
  await typeText('E-mail', email);
  await pressControl('Send code');
}

export async function enterCode(code, submitName = 'Sign in') {
  await typeText('Code', code);
  await pressControl(submitName);
}

/** Makes the next call of a fake API method answer late: as usual, or with `error`. */
export function delayNextCall(apiMethod, error?) {
  const implementation = apiMethod.getMockImplementation();
  apiMethod.mockImplementationOnce(async (...parameters) => {
    await new Promise((resolve) => setTimeout(resolve, SERVER_DELAY_MS));
    if (error) throw error;
    return implementation(...parameters);
  });
}
