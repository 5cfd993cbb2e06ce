// The least that a phone's bundle needs around it to start. Nothing here reaches a disk or a network.
import { getRandomValues, randomUUID } from 'node:crypto';
import signedByGo from '../../../server/token/testdata/licence.json';

const WINDOW = { x: 0, y: 0, width: 390, height: 844, scale: 1, fontScale: 1 };

/** A native module with these members. Any other is an empty class, or a call that does nothing. */
export const inert = (members = {}, call = () => {}) =>
  new Proxy(members, {
    get(_, name) {
      if (name in members || typeof name === 'symbol' || name === 'then') return members[name];
      if (name === 'getConstants') return () => members;
      return /^[A-Z]/.test(name) ? class {} : call;
    },
  });

class EventEmitter {
  addListener = () => ({ remove() {} });
}

const expoModule = (members = {}) => inert({ ...new EventEmitter(), ...members }, async () => null);

const withDefault = (modules, make) =>
  new Proxy(modules, { get: (_, name) => (name in modules ? modules[name] : make()) });

const reactNativeModules = {
  Appearance: inert({ getColorScheme: () => 'light' }),
  AppState: inert({ initialAppState: 'active' }),
  DeviceInfo: inert({ Dimensions: { window: WINDOW, screen: WINDOW } }),
  EXDevLauncher: null,
  IntentAndroid: inert({ getInitialURL: async () => null }),
  LinkingManager: inert({ getInitialURL: async () => null }),
  NativeMicrotasksCxx: { queueMicrotask },
  NativePerformanceCxx: inert({ now: () => performance.now() }),
  NativeUnimoduleProxy: null,
  PlatformConstants: inert({ reactNativeVersion: { major: 0, minor: 99 }, osVersion: '18' }),
  RNCNetInfo: inert({ getCurrentState: async () => ({ isInternetReachable: true }) }),
  RNCSafeAreaContext: inert({
    initialWindowMetrics: { frame: WINDOW, insets: { top: 0, left: 0, right: 0, bottom: 0 } },
  }),
};

class AbsentFile {
  exists = false;
  constructor(readonly uri) {}
  validatePath() {}
  create() {}
}

const appConfig = {
  apiBaseUrl: 'http://127.0.0.1',
  oauth: {},
  licence: { publicKey: signedByGo.publicKey },
  scheme: 'cloudkv',
};

const expoModules = {
  ExpoCrypto: expoModule({ randomUUID, getRandomValues }),
  ExpoGo: undefined,
  ExpoLinking: expoModule({ getLinkingURL: () => null }),
  ExponentConstants: { manifest: { extra: { appConfig } } },
  ExpoSecureStore: expoModule({
    getValueWithKeyAsync: async (key) => (key === 'licence.licence' ? signedByGo.token : null),
  }),
  ExpoUpdates: undefined,
  FileSystem: expoModule({
    FileSystemFile: AbsentFile,
    FileSystemDirectory: AbsentFile,
    cacheDirectory: 'file:///cache/',
    documentDirectory: 'file:///documents/',
  }),
};

/** The globals of a phone whose views are drawn by `uiManager`, and measured by `dom`. */
export function nativeGlobals({ uiManager, dom }) {
  const modules = withDefault({ ...reactNativeModules, NativeDOMCxx: dom }, inert);
  return {
    ...{ setTimeout, clearTimeout, setInterval, clearInterval, queueMicrotask, atob, btoa },
    ...{ ArrayBuffer, Uint8Array, TextEncoder, TextDecoder },
    requestAnimationFrame: (draw) => setTimeout(() => draw(performance.now()), 16),
    cancelAnimationFrame: clearTimeout,
    HermesInternal: inert({ hasPromise: () => true }),
    RN$Bridgeless: true,
    RN$registerCallableModule() {},
    nativeFabricUIManager: uiManager,
    nativeModuleProxy: modules,
    __nativeComponentRegistry__hasComponent: () => true,
    __reanimatedModuleProxy: inert({}, () => inert()),
    __workletsModuleProxy: inert({}, () => inert()),
    expo: inert({
      EventEmitter,
      uuidv4: randomUUID,
      getViewConfig: () => ({ validAttributes: {}, directEventTypes: {} }),
      modules: withDefault(expoModules, expoModule),
    }),
  };
}
