import { act, fireEvent, renderRouter, screen } from 'expo-router/testing-library';
import { AppState, BackHandler } from 'react-native';

import { RuntimeProvider } from '@/components/app/RuntimeProvider';

import { runIdleCallbacks } from './idleCallbacks';
import { createTestEnvironment, type TestEnvironment, type TestOptions } from './testEnvironment';

interface RenderOptions extends TestOptions {
  url?: string;
  /** Renders on existing services, which is how a test prepares records or relaunches the app. */
  environment?: TestEnvironment;
}

/** Advances the fake timers and lets promises and effects settle. */
export async function advanceTime(durationMs = 0) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

export async function becomeIdle() {
  await act(async () => runIdleCallbacks());
}

/** Records the listeners that the app adds to `emitter`, for as long as they stay subscribed. */
function trackListeners(emitter) {
  const listeners = new Set();
  jest.spyOn(emitter, 'addEventListener').mockImplementation((_, listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  });
  return listeners;
}

const appStateListeners = trackListeners(AppState);
const backListeners = trackListeners(BackHandler);

/** Renders the real routes on fake services. */
export async function renderApp({ url = '/', environment, ...options }: RenderOptions = {}) {
  const testEnvironment = environment ?? createTestEnvironment(options);
  renderRouter('./app', {
    initialUrl: url,
    wrapper: ({ children }) => (
      <RuntimeProvider services={testEnvironment.services}>{children}</RuntimeProvider>
    ),
  });
  await advanceTime();
  return testEnvironment;
}

export async function relaunchApp(environment: TestEnvironment, url?: string) {
  screen.unmount();
  await renderApp({ environment, url });
}

/** Every control has a label. `getByRole` computes the name of each control, which is far slower. */
function getControl(name: string | RegExp, role: string) {
  const controls = screen
    .getAllByLabelText(name)
    .filter(({ props }) => (props.role ?? props.accessibilityRole) === role);
  if (controls.length === 1) return controls[0];
  throw new Error(`expected one ${role} named ${name}, found ${controls.length}`);
}

export function getButton(name: string | RegExp) {
  return getControl(name, 'button');
}

/** Presses the control that a user would find by this name. */
export async function pressControl(name: string | RegExp, role = 'button') {
  fireEvent.press(getControl(name, role));
  await advanceTime();
}

export async function typeText(label: string, text: string) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await advanceTime();
}

export async function setAppState(state: 'active' | 'background') {
  AppState.currentState = state;
  await act(async () => [...appStateListeners].forEach((listener) => listener(state)));
  await advanceTime();
}

export async function pressSystemBack() {
  await act(async () => [...backListeners].reverse().some((listener) => listener()));
  await advanceTime();
}
