// The real library, apart from what would leave the app.
const real = jest.requireActual("expo-linking");

const openURL = jest.fn();
const canOpenURL = jest.fn();
const openSettings = jest.fn();
const sendIntent = jest.fn();

function resetFake() {
  openURL.mockReset().mockResolvedValue(true);
  canOpenURL.mockReset().mockResolvedValue(true);
  openSettings.mockReset().mockResolvedValue();
  sendIntent.mockReset().mockResolvedValue();
}
resetFake();

module.exports = {
  ...real,
  __esModule: true,
  createURL: (path) => `recovery://${path}`,
  addEventListener: () => ({ remove() {} }),
  openURL,
  canOpenURL,
  openSettings,
  sendIntent,
  resetFake,
};
