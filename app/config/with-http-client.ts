import { withAppDelegate, withMainApplication, type ConfigPlugin } from 'expo/config-plugins';
import { insertAfter } from './insert-after';

// A project that was generated before finds its block by this, and replaces it.
const TAG = 'no-http-cache';

// An ephemeral session keeps its cache and cookies in memory.
const SWIFT = `    ExpoFetchCustomExtension.setCustomURLSessionConfigurationProvider {
      URLSessionConfiguration.ephemeral
    }`;

// Given no Context, the builder has no folder to cache in.
const KOTLIN = `    com.facebook.react.modules.network.OkHttpClientProvider.setOkHttpClientFactory {
      com.facebook.react.modules.network.OkHttpClientProvider.createClientBuilder()
        // A bulk run alone fills the default five requests a host: taps would queue behind it.
        .dispatcher(okhttp3.Dispatcher().apply { maxRequestsPerHost = maxRequests })
        // A request that is given up leaves its connection in the pool. A ping finds it dead.
        .pingInterval(10, java.util.concurrent.TimeUnit.SECONDS)
        // Sooner than the app gives up, so that another of the host's addresses gets a turn.
        .connectTimeout(10, java.util.concurrent.TimeUnit.SECONDS)
        // When a connection dies OkHttp would resend a write that may have landed, unasked.
        .addInterceptor(okhttp3.Interceptor { chain ->
          val request = chain.request()
          val sentOnce = request.body?.let { body ->
            object : okhttp3.RequestBody() {
              override fun isOneShot() = true
              override fun contentType() = body.contentType()
              override fun contentLength() = body.contentLength()
              override fun writeTo(sink: okio.BufferedSink) = body.writeTo(sink)
            }
          }
          chain.proceed(request.newBuilder().method(request.method, sentOnce).build())
        })
        .build()
    }`;

const withIos: ConfigPlugin = (config) =>
  withAppDelegate(config, (mod) => {
    insertAfter(mod.modResults, /let delegate = ReactNativeDelegate\(\)/, TAG, SWIFT);
    return mod;
  });

const withAndroid: ConfigPlugin = (config) =>
  withMainApplication(config, (mod) => {
    insertAfter(mod.modResults, /super\.onCreate\(\)/, TAG, KOTLIN);
    return mod;
  });

/** What `fetch` has no options for on a phone: no cache on disk, and no dead connection reused. */
export const withHttpClient: ConfigPlugin = (config) => withAndroid(withIos(config));
