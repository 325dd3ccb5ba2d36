import { Appearance } from 'react-native';

import { createDeviceAppearance } from '../deviceAppearance';

/** Stands in for a dark phone, whose colour scheme an app can override. */
beforeEach(() => {
  let override = 'unspecified';
  jest.spyOn(Appearance, 'setColorScheme').mockImplementation((scheme) => (override = scheme));
  jest
    .spyOn(Appearance, 'getColorScheme')
    .mockImplementation(() => (override === 'unspecified' ? 'dark' : override));
});

it.each([
  [['light'], 'light'],
  [['light', 'system'], 'dark'],
])('after the preferences %j, a dark phone has the %s theme', (preferences, expectedName) => {
  const appearance = createDeviceAppearance();

  preferences.forEach(appearance.setPreference);

  expect(appearance.getThemeName()).toBe(expectedName);
});
