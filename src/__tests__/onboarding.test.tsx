import { fireEvent, screen } from '@testing-library/react-native';

import { createRecordsStore } from '@/stores/records/recordsStore';
import {
  advanceTime,
  pressControl,
  pressSystemBack,
  relaunchApp,
  renderApp,
  typeText,
} from '@dev/testing/renderApp';
import { renderStep } from '@dev/testing/renderOnboarding';
import { SERVER_DELAY_MS } from '@dev/testing/signInHelpers';
import { createTestEnvironment, readRecords } from '@dev/testing/testEnvironment';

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

  it('case 27: says on the areas page that Arms alone will not train the goal', async () => {
    await renderStep('areas', { answers: { areas: undefined } });

    await pressControl('Arms', 'checkbox');

    expect(screen.getByText("This plan won't train your goal")).toBeOnTheScreen();
  });

  it("case 27: adds the goal's area from that notice", async () => {
    const environment = await renderStep('areas', { answers: { areas: undefined } });
    await pressControl('Arms', 'checkbox');

    await pressControl('Add glutes');
    await pressControl('Next');

    expect(readRecords(environment).onboarding.areas).toEqual(['glutes', 'arms']);
  });

  it('case 27: says so on the preview too, and adds the area there', async () => {
    const environment = await renderStep('preview', { answers: { areas: ['arms'] } });

    await pressControl('Add glutes');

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

  it('goes back to the saved answer of the previous page after a restart', async () => {
    await renderStep('areas');

    await pressControl('Back');

    expect(screen.getByRole('radio', { name: 'Toned glutes' })).toBeChecked();
  });

  it('goes back as far as Welcome after a restart', async () => {
    await renderStep('areas');
    await pressControl('Back');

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

  it('stays on the page that she went back to while the permission was pending', async () => {
    const { services } = await renderStep('reminder');
    jest
      .spyOn(services.reminders, 'requestPermission')
      .mockReturnValue(new Promise((resolve) => setTimeout(resolve, SERVER_DELAY_MS, 'granted')));
    await pressControl('Next');
    await pressSystemBack();

    await advanceTime(SERVER_DELAY_MS);

    expect(screen).toHavePathname('/onboarding/measurements');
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
