/** What the stores, the fake services and the themes use of React Native, for the `node` Jest project. */
const addListener = () => ({ remove() {} });

module.exports = {
  StyleSheet: { create: (styles) => styles },
  AppState: { currentState: 'active', addEventListener: addListener },
  Appearance: { getColorScheme: () => 'light', addChangeListener: addListener },
};
