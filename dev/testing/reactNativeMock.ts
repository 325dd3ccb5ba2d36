/** What the stores and their fake services use of React Native, for the `node` Jest project. */
const addListener = () => ({ remove() {} });

module.exports = {
  AppState: { currentState: 'active', addEventListener: addListener },
  Appearance: { getColorScheme: () => 'light', addChangeListener: addListener },
};
