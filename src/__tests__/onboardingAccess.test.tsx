import { act, fireEvent, screen } from '@testing-library/react-native';

import { ApiError } from '@/services/api/api';
import { TEST_CODE, TEST_EMAIL } from '@dev/testing/fakeApi';
import { advanceTime, pressControl, relaunchApp } from '@dev/testing/renderApp';
import { DRAFT_ANSWERS, renderStep } from '@dev/testing/renderOnboarding';
import { delayNextCall, enterCode, requestCode, SERVER_DELAY_MS } from '@dev/testing/signInHelpers';
import { readRecords } from '@dev/testing/testEnvironment';

function renderSignIn() {
  return renderStep('sign-in', { switches: { entitlement: 'trial' } });
}

describe('the paywall', () => {
  it('case 20: makes one purchase for a double tap, and opens sign-in', async () => {
    const { services } = await renderStep('paywall');
    const purchase = jest.spyOn(services.billing, 'purchase');
    await pressControl(/Monthly/, 'radio');
    const button = screen.getByRole('button', { name: 'Start free trial' });

    await act(async () => {
      fireEvent.press(button);
      fireEvent.press(button);
    });
    await advanceTime();

    expect(purchase.mock.calls).toEqual([['matwell.monthly']]);
    expect(screen).toHavePathname('/onboarding/sign-in');
  });

  it('returns to the preview when it is closed', async () => {
    await renderStep('paywall');

    await pressControl('Close');

    expect(screen).toHavePathname('/onboarding/preview');
  });

  it('is skipped by someone who is already subscribed', async () => {
    await renderStep('preview', { switches: { entitlement: 'active' } });

    await pressControl('Continue');

    expect(screen).toHavePathname('/onboarding/sign-in');
  });
});

describe('sign-in', () => {
  it('case 18: signs in with a padded address and a spaced code, and saves the plan', async () => {
    const environment = await renderSignIn();

    await requestCode(' Ana@Example.COM ');
    await enterCode('012 345');

    expect(screen).toHavePathname('/');
    expect(readRecords(environment)).toMatchObject({
      account: { email: TEST_EMAIL },
      profile: DRAFT_ANSWERS,
      plan: { startDate: '2027-01-13' },
    });
    expect(readRecords(environment).onboarding).toBeUndefined();
  });

  it('case 58: returns to the code page, with her address, after a restart', async () => {
    const environment = await renderSignIn();
    await requestCode();

    await relaunchApp(environment);

    expect(screen.getByText('Check your e-mail')).toBeVisible();
    expect(screen.getByText(TEST_EMAIL)).toBeVisible();
  });

  describe('with a code that is accepted after she has gone back twice', () => {
    async function acceptCodeLate() {
      const { services } = await renderSignIn();
      await requestCode();
      delayNextCall(services.api.verifyCode);
      await enterCode(TEST_CODE);
      await pressControl('Back');
      await pressControl('Back');
      await advanceTime(SERVER_DELAY_MS);
    }

    it('case 62: stays on the preview', async () => {
      await acceptCodeLate();

      expect(screen).toHavePathname('/onboarding/preview');
    });

    it('needs no second code', async () => {
      await acceptCodeLate();

      await pressControl('Continue');

      expect(screen).toHavePathname('/');
    });
  });

  it('continues offline, signed out, when the server is unreachable', async () => {
    const environment = await renderSignIn();
    environment.services.api.requestCode.mockRejectedValueOnce(new ApiError('unreachable'));
    await requestCode();

    await pressControl('Continue offline');

    expect(screen).toHavePathname('/');
    expect(readRecords(environment).account).toBeUndefined();
  });
});
