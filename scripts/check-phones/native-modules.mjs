// What a phone's native side gives a bundle: a freshly installed app, with no permissions and no signal.
const SCREEN = { width: 390, height: 844, scale: 3, fontScale: 1 };
export const SAFE_AREA = {
  frame: { x: 0, y: 0, ...SCREEN },
  insets: { top: 47, right: 0, bottom: 34, left: 0 },
};
// Libraries look for these to learn where they are running.
const ABSENT = {
  EXDevLauncher: null,
  ExpoGo: null,
  ExpoUpdates: null,
  PlatformLocalStorage: null,
  RNC_AsyncSQLiteDBStorage: null,
};
const UNDETERMINED = { status: "undetermined", granted: false, canAskAgain: true };

/** Has `known`, and answers anything else that is read, called or constructed with another stub. */
export function stub(known = {}) {
  return new Proxy(function () {}, {
    get(target, name) {
      if (name in known) return known[name];
      if (name === Symbol.toPrimitive) return () => "";
      if (name in target || typeof name === "symbol") return target[name];
      return (known[name] = stub());
    },
    set: (target, name, value) => Reflect.set(known, name, value),
    apply: () => stub(),
  });
}

const withConstants = (constants) => stub({ ...constants, getConstants: () => constants });

function reactNativeModules({ onError }) {
  return {
    AppState: withConstants({ initialAppState: "active" }),
    DeviceInfo: withConstants({ Dimensions: { window: SCREEN, screen: SCREEN } }),
    ExceptionsManager: stub({
      reportException: ({ message, extraData }) => onError(new Error(`${message}\n${extraData?.rawStack}`)),
    }),
    NativeMicrotasksCxx: { queueMicrotask },
    NativePerformanceCxx: stub({ now: () => performance.now(), timeOrigin: () => performance.timeOrigin }),
    NativeReactNativeFeatureFlagsCxx: {},
    PlatformConstants: withConstants({
      Version: 36,
      osVersion: "26.0",
      reactNativeVersion: { major: 0, minor: 88 },
    }),
    RNCAsyncStorage: stub({
      multiGet: (keys, answer) =>
        answer(
          null,
          keys.map((key) => [key, null]),
        ),
    }),
    RNCSafeAreaContext: withConstants({ initialWindowMetrics: SAFE_AREA }),
    SourceCode: withConstants({ scriptURL: "file:///app/main.jsbundle" }),
  };
}

function expoModules({ appConfig }) {
  return {
    ExponentConstants: { manifest: appConfig, executionEnvironment: "bare" },
    ExpoAsset: { downloadAsync: async (url) => url },
    ExpoFontLoader: { getLoadedFonts: () => [], loadAsync: async () => {} },
    ExpoLinking: stub({ getLinkingURL: () => null }),
    ExpoLocation: stub({
      getForegroundPermissionsAsync: async () => UNDETERMINED,
      getBackgroundPermissionsAsync: async () => UNDETERMINED,
      hasServicesEnabledAsync: async () => true,
    }),
    ExpoNotificationsEmitter: stub({ getLastNotificationResponse: () => null }),
    ExpoSecureStore: stub({ getValueWithKeyAsync: async () => null }),
  };
}

export function nativeGlobals(options) {
  return {
    RN$Bridgeless: true,
    RN$registerCallableModule() {},
    atob,
    btoa,
    TextEncoder,
    HermesInternal: { hasPromise: () => true },
    nativeLoggingHook() {},
    nativeModuleProxy: stub({ ...ABSENT, ...reactNativeModules(options) }),
    expo: stub({ modules: stub({ ...ABSENT, ...expoModules(options) }) }),
    __nativeComponentRegistry__hasComponent: () => true,
    __workletsModuleProxy: stub(),
    __reanimatedModuleProxy: stub(),
  };
}
