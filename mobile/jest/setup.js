// Replaces the device libraries, and nothing of the app's own, and gives each test a fresh phone.
const { readdirSync } = require("node:fs");
const path = require("node:path");

// For its DevTools, React takes a stack trace for each element and times each render: a third of the run.
Object.defineProperty(
  require("react").__CLIENT_INTERNALS_DO_NOT_USE_OR_WARN_USERS_THEY_CANNOT_UPGRADE,
  "recentlyCreatedOwnerStacks",
  { get: () => Infinity, set() {} },
);
console.timeStamp = undefined;
// React Native makes this a mock, which would keep a record of every call that React makes.
performance.now = Date.now;

// Before axios loads, as on a phone.
globalThis.FormData = require("react-native/Libraries/Network/FormData").default;

const fakes = readdirSync(path.join(__dirname, "fakes")).map((file) => {
  const fake = path.join(__dirname, "fakes", file);
  jest.doMock(path.basename(file, ".js").replace("__", "/"), () => require(fake));
  return fake;
});

const { configure } = require("@testing-library/react-native");

const { installAppState } = require("./app-state");
const { installNetwork } = require("./network");
const { installTimers } = require("./timers");

installAppState();
installNetwork();
installTimers();

const { PATIENCE_MILLIS, wipePhone } = require("./phone");

configure({ asyncUtilTimeout: PATIENCE_MILLIS });

// A real backend answers when it likes, so updates outside `act` are expected.
const logError = console.error;
console.error = (message, ...rest) => /not wrapped in act/.test(message) || logError(message, ...rest);

beforeEach(() => {
  jest.clearAllMocks();
  for (const fake of fakes) require(fake).resetFake?.();
});

afterEach(async () => {
  jest.useRealTimers();
  await wipePhone();
  jest.restoreAllMocks();
});
