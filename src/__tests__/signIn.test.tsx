import { screen } from '@testing-library/react-native';

import { ApiError } from '@/services/api/api';
import { TEST_CODE, TEST_EMAIL } from '@dev/testing/fakeApi';
import {
  advanceTime,
  pressControl,
  relaunchApp,
  renderApp,
  typeText,
} from '@dev/testing/renderApp';
import { delayNextCall, enterCode, requestCode, SERVER_DELAY_MS } from '@dev/testing/signInHelpers';
import { readRecords } from '@dev/testing/testEnvironment';

function renderSignIn() {
  return renderApp({ url: '/sign-in' });
}

async function openCodePage() {
  const environment = await renderSignIn();
  await requestCode();
  return environment;
}

async function failCodeRequest(error) {
  const environment = await renderSignIn();
  environment.services.api.requestCode.mockRejectedValueOnce(error);
  await requestCode();
  return environment;
}

describe('the e-mail page', () => {
  it('sends nothing to an incomplete address', async () => {
    const { services } = await renderSignIn();

    await requestCode('ana@example');

    expect(screen.getByText(/Enter an e-mail address/)).toBeVisible();
    expect(services.api.requestCode).not.toHaveBeenCalled();
  });

  it.each(['tom&ana@example.com', 'ana@example.xn--p1ai'])('case 69: accepts %s', async (email) => {
    await renderSignIn();

    await requestCode(email);

    expect(screen.getByText('Check your e-mail')).toBeVisible();
  });

  it.each([
    ['unreachable', "Can't reach the server"],
    ['mail_unavailable', "We couldn't send the e-mail"],
  ])('names the failure %s', async (code, message) => {
    await failCodeRequest(new ApiError(code));

    expect(screen.getByText(message)).toBeVisible();
  });

  it('sends the code on Retry', async () => {
    await failCodeRequest(new ApiError('unreachable'));

    await pressControl('Retry');

    expect(screen.getByText('Check your e-mail')).toBeVisible();
  });

  it.each([
    new ApiError('rate_limited', 25),
    new ApiError('unreachable'),
    new ApiError('mail_unavailable'),
  ])('case 59: takes a code that arrives after the failure $code', async (error) => {
    const environment = await failCodeRequest(error);

    await pressControl('I have a code');
    await enterCode(TEST_CODE);

    expect(readRecords(environment).account).toEqual({ email: TEST_EMAIL });
  });
});

describe('a wait', () => {
  it('case 68: counts down', async () => {
    await failCodeRequest(new ApiError('rate_limited', 25));

    await advanceTime(10_000);

    expect(screen.getByText('Try again in 15 seconds.')).toBeVisible();
  });

  it('case 68: is gone when it has ended, also while timers were stopped', async () => {
    await failCodeRequest(new ApiError('rate_limited', 25));

    jest.setSystemTime(Date.now() + 24_000);
    await advanceTime(1000);

    expect(screen.queryByText('Please wait a little')).toBeNull();
  });

  it('is stated for a lock', async () => {
    const { services } = await openCodePage();
    services.api.verifyCode.mockRejectedValueOnce(new ApiError('email_locked', 900));

    await enterCode('999999');

    expect(screen.getByText(/Try again in 15 minutes/)).toBeVisible();
  });
});

describe('the code page', () => {
  it('shows an inline error for a wrong code', async () => {
    await openCodePage();

    await enterCode('999999');

    expect(screen.getByText('That code is wrong or has expired')).toBeVisible();
  });

  it('case 61: replaces a wrong code with the digits that she types next', async () => {
    await openCodePage();
    await enterCode('999999');

    for (const digit of TEST_CODE) {
      await typeText('Code', screen.getByLabelText('Code').props.value + digit);
    }

    expect(screen.getByLabelText('Code')).toHaveDisplayValue(TEST_CODE);
  });

  it('keeps her digits when she asks for a new code', async () => {
    await openCodePage();
    await typeText('Code', '012');

    await pressControl('Send a new code');

    expect(screen.getByText(/A new code is on its way/)).toBeVisible();
    expect(screen.getByLabelText('Code')).toHaveDisplayValue('012');
  });
});

describe('a restart', () => {
  it('case 58: returns to the code page, with her address', async () => {
    await relaunchApp(await openCodePage());

    expect(screen).toHavePathname('/sign-in');
    expect(screen.getByText(TEST_EMAIL)).toBeVisible();
  });

  it.each([
    ['the code has expired', () => jest.setSystemTime(Date.now() + 10 * 60_000)],
    ['she has left the code page', () => pressControl('Back')],
    ['she has signed in', () => enterCode(TEST_CODE)],
  ])('opens Home once %s', async (_, endCodePage) => {
    const environment = await openCodePage();
    await endCodePage();

    await relaunchApp(environment);

    expect(screen).toHavePathname('/');
  });
});

describe('a code that is accepted after she has gone back twice and started a workout', () => {
  async function acceptCodeLate() {
    const environment = await openCodePage();
    delayNextCall(environment.services.api.verifyCode);
    await enterCode(TEST_CODE);
    await pressControl('Back');
    await pressControl('Back');
    await pressControl(/^Start/);
    await advanceTime(SERVER_DELAY_MS);
    return environment;
  }

  it('case 62: lets the workout go on', async () => {
    await acceptCodeLate();

    expect(screen.getByRole('button', { name: 'Pause' })).toBeVisible();
  });

  it('signs her in', async () => {
    const environment = await acceptCodeLate();

    expect(readRecords(environment).account).toEqual({ email: TEST_EMAIL });
  });
});
