import { withAppDelegate, withMainApplication, type ConfigPlugin } from 'expo/config-plugins';
import { insertAfter } from './insert-after';

// An ephemeral session keeps its cache and cookies in memory.
const SWIFT = `    ExpoFetchCustomExtension.setCustomURLSessionConfigurationProvider {
      URLSessionConfiguration.ephemeral
    }`;

// Given no Context, the builder has no folder to cache in. By default OkHttp sends a host five
// requests at a time, which a bulk run alone fills: the user's taps would queue behind it.
const KOTLIN = `    com.facebook.react.modules.network.OkHttpClientProvider.setOkHttpClientFactory {
      com.facebook.react.modules.network.OkHttpClientProvider.createClientBuilder()
        .dispatcher(okhttp3.Dispatcher().apply { maxRequestsPerHost = maxRequests })
        .build()
    }`;

const withIos: ConfigPlugin = (config) =>
  withAppDelegate(config, (mod) => {
    insertAfter(mod.modResults, /let delegate = ReactNativeDelegate\(\)/, 'no-http-cache', SWIFT);
    return mod;
  });

const withAndroid: ConfigPlugin = (config) =>
  withMainApplication(config, (mod) => {
    insertAfter(mod.modResults, /super\.onCreate\(\)/, 'no-http-cache', KOTLIN);
    return mod;
  });

/** On a phone `fetch` caches replies on disk, and has no option to stop it. This stops it. */
export const withNoHttpCache: ConfigPlugin = (config) => withAndroid(withIos(config));
