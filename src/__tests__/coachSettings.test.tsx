import { screen } from 'expo-router/testing-library';

import { SAMPLE_CLIP_ID } from '@/catalog/coachCatalog';
import { serveMedia } from '@dev/testing/fakeMediaServices';
import { advanceTime, pressControl, renderApp, setAppState } from '@dev/testing/renderApp';
import { createTestEnvironment, readRecords } from '@dev/testing/testEnvironment';

async function renderCoachSettings(networkType = 'cellular') {
  const environment = createTestEnvironment({ switches: { networkType } });
  serveMedia(environment.services);
  await renderApp({ environment, url: '/settings/coach' });
  return environment;
}

test.each([
  ['Brief', 'radio', { mode: 'brief' }],
  ['Male voice', 'radio', { voice: 'male' }],
  ['Relaxed pace', 'switch', { pace: 'relaxed' }],
  ['My own music', 'radio', { music: 'own' }],
  ['Quieter', 'button', { musicVolume: 0.4 }],
])('%s is saved', async (name, role, expectedSettings) => {
  const environment = await renderCoachSettings();

  await pressControl(name, role);

  expect(readRecords(environment).coach).toMatchObject(expectedSettings);
});

test('a tap on a voice plays its sample, offline too', async () => {
  const { services } = await renderCoachSettings('none');

  await pressControl('Male voice', 'radio');

  expect(services.coachAudio.sample).toEqual({ clipId: SAMPLE_CLIP_ID, voice: 'male', volume: 1 });
});

test('a tap on a loop downloads it and plays it at the chosen volume', async () => {
  const { services } = await renderCoachSettings();

  await pressControl('Steady pulse', 'radio');
  await advanceTime();
  await pressControl('Louder');

  expect(services.coachAudio.sample).toEqual({
    uri: expect.stringContaining('steady-pulse'),
    volume: 0.6,
  });
});

test.each([
  ['she goes back', () => pressControl('Back')],
  ['she chooses Off', () => pressControl('Off', 'radio')],
  ['the phone is locked', () => setAppState('background')],
])('the preview stops when %s', async (_, interrupt) => {
  const { services } = await renderCoachSettings();
  await pressControl('Steady pulse', 'radio');
  await advanceTime();

  await interrupt();

  expect(services.coachAudio.sample).toBeUndefined();
});

test.each(['Off', 'My own music'])('%s disables the volume', async (name) => {
  await renderCoachSettings();

  await pressControl(name, 'radio');

  expect(screen.getByRole('button', { name: 'Louder' })).toBeDisabled();
});
