import { Platform } from 'react-native';

/** Returns the URL's query and removes it, so that a reload does not apply a scenario again. */
function takeLaunchParameters(): Record<string, string> {
  const parameters = Object.fromEntries(new URLSearchParams(window.location.search));
  if ('scenario' in parameters) window.history.replaceState(null, '', window.location.pathname);
  return parameters;
}

export const launchParameters = Platform.OS === 'web' ? takeLaunchParameters() : {};
