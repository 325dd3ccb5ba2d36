import { act, fireEvent, screen } from '@testing-library/react-native';

import { ApiError } from '@/services/api/api';
import { createRecordsStore } from '@/stores/records/recordsStore';
import { TEST_CODE, TEST_EMAIL } from '@dev/testing/fakeApi';
import {
  advanceTime,
  pressControl,
  pressSystemBack,
  relaunchApp,
  renderApp,
} from '@dev/testing/renderApp';
import {
  delayNextCall,
  enterCode,
  requestCode,
  SERVER_DELAY_MS,
  typeText,
} from '@dev/testing/signInHelpers';
import { createTestEnvironment, readRecords } from '@dev/testing/testEnvironment';

const ANSWERS = {
  safetyAcknowledgedAt: '2027-01-13T08:00:00.000Z',
  goal: 'glutes',
  areas: ['glutes', 'thighs'],
  level: 'returning',
  sessionsPerWeek: 3,
  sessionMinutes: 10,
  reminderTime: '18:00',
};

/** Launches the app on a draft that was left at `step`. */
function renderStep(step, { answers = {}, switches = {}, url = '/' } = {}) {
  const environment = createTestEnvironment({ scenario: 'first-launch', switches });
  const onboarding = { ...ANSWERS, ...answers, step };
  createRecordsStore(environment.services.recordStore).save({ onboarding });
  return renderApp({ environment, url });
}

function renderSignIn() {
  return renderStep('sign-in', { switches: { entitlement: 'trial' } });
}

async function answerQuestion(role, ...names) {
  for (const name of names) await pressControl(name, role);
  await pressControl('Next');
}

describe('the questions', () => {
  it('acceptance check 1: previews a goal date 9 weeks after today', async () => {
    await renderApp({ scenario: 'first-launch', now: '2027-01-13T09:00' });
    await pressControl('I understand', 'checkbox');
    await pressControl('Continue');

    await answerQuestion('radio', 'Toned glutes');
    await answerQuestion('checkbox', 'Glutes', 'Thighs');
    await answerQuestion('radio', 'Returning to exercise');
    await answerQuestion('radio', '3 days a week');
    await answerQuestion('radio', '15 minutes');
    await pressControl('Skip this step');
    await pressControl('Next');

    expect(screen.getByText('17 March 2027')).toBeVisible();
  });

  it('case 27: says on the areas page that Arms alone will not train the goal, and adds its area', async () => {
    const environment = await renderStep('areas', { answers: { areas: [] } });
    await pressControl('Arms', 'checkbox');
    expect(screen.getByText("This plan won't train your goal")).toBeOnTheScreen();

    await pressControl('Add glutes');
    await pressControl('Next');

    expect(readRecords(environment).onboarding.areas).toEqual(['glutes', 'arms']);
  });

  it('acceptance check 2: blocks Next without an area', async () => {
    await renderStep('areas', { answers: { areas: undefined } });

    await pressControl('Next');

    expect(screen.getByText('Choose at least one area')).toBeVisible();
    expect(screen).toHavePathname('/onboarding/areas');
  });

  it('acceptance check 3: disables Continue until the safety box is ticked', async () => {
    await renderApp({ scenario: 'first-launch' });

    await pressControl('Continue');

    expect(screen.getByRole('button', { name: 'Continue' })).toBeDisabled();
    expect(screen).toHavePathname('/onboarding');
  });

  it('resumes on the same page, with its answer, after a restart', async () => {
    const environment = await renderStep('goal');
    await pressControl('Next');
    await pressControl('Arms', 'checkbox');

    await relaunchApp(environment);

    expect(screen.getByRole('checkbox', { name: 'Arms' })).toBeChecked();
  });

  it('goes back to Welcome through the saved answers after a restart', async () => {
    await renderStep('areas');

    await pressControl('Back');
    expect(screen.getByRole('radio', { name: 'Toned glutes' })).toBeChecked();
    await pressSystemBack();

    expect(screen.getByRole('checkbox', { name: 'I understand' })).toBeChecked();
  });

  it('does not let a link skip a required answer', async () => {
    await renderStep('level', { answers: { level: undefined }, url: '/onboarding/preview' });

    expect(screen).toHavePathname('/onboarding/level');
  });

  it('does not let a link skip the paywall', async () => {
    await renderStep('paywall', { url: '/onboarding/sign-in' });

    expect(screen).toHavePathname('/onboarding/paywall');
  });

  it('offers the answers of the profile when only the plan is missing', async () => {
    const environment = createTestEnvironment();
    createRecordsStore(environment.services.recordStore).save({ plan: undefined });
    await renderApp({ environment });

    await pressControl('Continue');

    expect(screen.getByRole('radio', { name: 'Toned glutes' })).toBeChecked();
  });
});

describe('the measurements', () => {
  it('case 15: saves a weight with a decimal comma, and leaves an empty height unset', async () => {
    const environment = await renderStep('measurements');

    await typeText('Weight', '62,5');
    await pressControl('Next');

    const { heightCm, weightKg } = readRecords(environment).onboarding;
    expect({ heightCm, weightKg }).toEqual({ heightCm: undefined, weightKg: 62.5 });
  });

  it.each([
    ['case 15', 'Weight', '62,5,1', 'Enter a weight from 30 to 250 kg'],
    ['case 16', 'Height', "5'6", 'Enter a height from 100 to 230 cm'],
  ])('%s: keeps the %s "%s" and names the range', async (_, label, text, message) => {
    await renderStep('measurements');

    await typeText(label, text);
    await pressControl('Next');

    expect(screen.getByText(message)).toBeVisible();
    expect(screen.getByLabelText(label)).toHaveDisplayValue(text);
  });

  it('accepts a refused height once its unit is selected', async () => {
    const environment = await renderStep('measurements');
    await typeText('Height', "5'6");
    await pressControl('Next');

    await answerQuestion('radio', 'Imperial');

    expect(screen).toHavePathname('/onboarding/reminder');
    expect(readRecords(environment).onboarding.heightCm).toBe(167.64);
  });

  it('case 17: shows 5 ft 6 in again after a restart', async () => {
    const environment = await renderStep('measurements');
    await pressControl('Imperial', 'radio');
    await typeText('Height, feet', '5');
    await typeText('Height, inches', '6');

    await relaunchApp(environment);

    expect(screen.getByLabelText('Height, feet')).toHaveDisplayValue('5');
    expect(screen.getByLabelText('Height, inches')).toHaveDisplayValue('6');
  });
});

describe('the reminder', () => {
  it('saves an adjusted time and goes on when permission is denied', async () => {
    const environment = await renderStep('reminder', {
      switches: { reminderPermission: 'denied' },
    });

    fireEvent(
      screen.getByLabelText('Remind me around'),
      'valueChange',
      {},
      new Date('2027-01-13T19:55'),
    );
    await pressControl('Next');

    expect(environment.services.reminders.calls).toContainEqual({ method: 'requestPermission' });
    expect(readRecords(environment).onboarding).toMatchObject({
      reminderTime: '19:55',
      step: 'preview',
    });
  });

  it('asks for no permission without a reminder', async () => {
    const environment = await renderStep('reminder');

    await answerQuestion('checkbox', 'No reminder');

    expect(environment.services.reminders.calls).not.toContainEqual({
      method: 'requestPermission',
    });
    expect(readRecords(environment).onboarding.reminderTime).toBeUndefined();
  });
});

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
      profile: ANSWERS,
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
