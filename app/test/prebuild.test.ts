import { cp, mkdtemp, readFile, rm, symlink } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { ROOT } from '../../scripts/paths';
import { runInApp } from '../../scripts/run';
import { RELEASE_SETTINGS } from './release-settings';

let copy;
const expo = (args, env) =>
  runInApp('expo', args, {
    cwd: join(copy, 'app'),
    stdio: 'pipe',
    env: { CI: '1', ...RELEASE_SETTINGS, ...env },
  });
const written = (path) => readFile(join(copy, 'app', path), 'utf8');
const installed = (path) => readFile(join(ROOT, 'node_modules', path), 'utf8');
const plist = async (path) => (await written(`ios/CloudKV/${path}`)).replace(/>\s+</g, '><');
const manifest = () => written('android/app/src/main/AndroidManifest.xml');
const kotlin = (name) => written(`android/app/src/main/java/org/example/kv/${name}.kt`);

// In a copy, since prebuild would replace native projects that someone is working in.
beforeAll(async () => {
  copy = await mkdtemp(join(tmpdir(), 'cloud-kv-prebuild-'));
  for (const path of [
    'package.json',
    'app/package.json',
    'app/index.ts',
    'app/app.config.ts',
    'app/config',
    'app/assets',
  ]) {
    await cp(join(ROOT, path), join(copy, path), { recursive: true });
  }
  await symlink(join(ROOT, 'node_modules'), join(copy, 'node_modules'), 'junction');
  await expo(['prebuild', '--no-install']);
}, 300_000);

afterAll(() => rm(copy, { recursive: true }));

describe('the Android project', () => {
  test('has no HTTP cache, by calls that React Native has and Expo goes through', async () => {
    expect(await kotlin('MainApplication')).toMatch(
      /setOkHttpClientFactory \{\s+\S+\.createClientBuilder\(\)\s[^]+loadReactNative\(this\)/,
    );
    const provider = await installed(
      'react-native/ReactAndroid/src/main/java/com/facebook/react/modules/network/OkHttpClientProvider.kt',
    );
    expect(provider).toContain('public fun setOkHttpClientFactory(');
    expect(provider).toContain('public fun createClientBuilder()');
    expect(
      await installed('expo/android/src/main/java/expo/modules/fetch/ExpoFetchModule.kt'),
    ).toContain('OkHttpClientProvider.createClient(');
  });

  test("lifts OkHttp's limit of five requests to a host, below what one run sends", async () => {
    expect(await kotlin('MainApplication')).toContain('maxRequestsPerHost = maxRequests');
    expect(await installed('react-native/ReactAndroid/build.gradle.kts')).toContain(
      'api(libs.okhttp3)',
    );
  });

  test('finds a dead connection, and never resends a write by itself', async () => {
    const application = await kotlin('MainApplication');
    expect(application).toMatch(/\.pingInterval\(10, \S+SECONDS\)/);
    expect(application).toMatch(/\.connectTimeout\(10, \S+SECONDS\)/);
    expect(application).toContain('override fun isOneShot() = true');
    expect(await installed('react-native/ReactAndroid/build.gradle.kts')).toContain(
      'api(libs.okio)',
    );
    // The lines are written for Kotlin's view of OkHttp, which came with version 4.
    expect(await installed('react-native/gradle/libs.versions.toml')).toMatch(/^okhttp = "[45]\./m);
  });

  test('keeps its screens through a change of settings, and never mirrors them', async () => {
    const claimed = /android:configChanges="([^"]+)"/.exec(await manifest())[1].split('|');
    expect(claimed).toEqual(
      expect.arrayContaining([
        'density',
        'fontScale',
        'layoutDirection',
        'locale',
        'orientation',
        'uiMode',
      ]),
    );
    expect(await manifest()).toContain('android:supportsRtl="false"');
  });

  test('allows no backup, no cleartext and no picture in the app switcher', async () => {
    expect(await manifest()).toContain('android:allowBackup="false"');
    expect(await manifest()).toContain('@xml/secure_store_data_extraction_rules');
    expect(await manifest()).not.toMatch(/usesCleartextTraffic|networkSecurityConfig/);
    expect(await kotlin('MainActivity')).toContain('setRecentsScreenshotEnabled(false)');
  });

  test("asks only for permissions that the app uses, its libraries' manifests included", async () => {
    const { dependencies } = JSON.parse(await written('package.json'));
    const libraries = await Promise.all(
      Object.keys(dependencies).map((name) =>
        installed(`${name}/android/src/main/AndroidManifest.xml`).catch(() => ''),
      ),
    );
    const tags = [await manifest(), ...libraries].join('').match(/<uses-permission[^>]+>/g);
    const names = (some) => new Set(some.map((tag) => /name="[\w.]+\.(\w+)"/.exec(tag)[1]));
    const removed = names(tags.filter((tag) => tag.includes('tools:node="remove"')));

    expect([...names(tags)].filter((name) => !removed.has(name)).sort()).toEqual([
      'ACCESS_NETWORK_STATE',
      'INTERNET',
      'USE_BIOMETRIC',
      'USE_FINGERPRINT',
      'VIBRATE',
    ]);
  });

  test('can tell a cancelled folder picker, by the exception that names the code', async () => {
    expect(
      await installed(
        'expo-file-system/android/src/main/java/expo/modules/filesystem/FileSystemModule.kt',
      ),
    ).toContain('Cancelled -> throw PickerCancelledException()');
  });

  test('opens only its own scheme and the OAuth redirect', async () => {
    const application = /<application[^]+/.exec(await manifest())[0];
    expect(application.match(/<data [^>]+>/g)).toEqual([
      '<data android:scheme="examplekv"/>',
      '<data android:scheme="https" android:host="kv.example" android:path="/oauth"/>',
    ]);
  });
});

describe('the iOS project', () => {
  test('has no HTTP cache, by a call that Expo has', async () => {
    expect(await written('ios/CloudKV/AppDelegate.swift')).toMatch(
      /ExpoFetchCustomExtension\.setCustomURLSessionConfigurationProvider \{\s+URLSessionConfiguration\.ephemeral/,
    );
    expect(await installed('expo/ios/Expo/Fetch/ExpoFetchCustomExtension.swift')).toContain(
      'public static func setCustomURLSessionConfigurationProvider(',
    );
  });

  test('allows no cleartext', async () => {
    expect(await plist('Info.plist')).toContain(
      '<dict><key>NSAllowsArbitraryLoads</key><false/><key>NSAllowsLocalNetworking</key><false/></dict>',
    );
  });

  test('asks only for Face ID and photos', async () => {
    expect((await plist('Info.plist')).match(/NS\w+(?=UsageDescription)/g)).toEqual([
      'NSFaceID',
      'NSLocalNetwork',
      'NSPhotoLibraryAdd',
      'NSPhotoLibrary',
    ]);
    // The development launcher's own build phase takes the local network out of a release.
    expect(await written('ios/CloudKV.xcodeproj/project.pbxproj')).toContain(
      'Strip Local Network Keys for Release',
    );
  });

  test('declares that it tracks nobody, and keeps only purchases that name nobody', async () => {
    const privacy = await plist('PrivacyInfo.xcprivacy');
    expect(privacy).toContain('<key>NSPrivacyTracking</key><false/>');
    expect(privacy.match(/(?<=<key>NSPrivacyCollectedDataType<\/key><string>)\w+/g)).toEqual([
      'NSPrivacyCollectedDataTypePurchaseHistory',
    ]);
    expect(privacy).toContain('<key>NSPrivacyCollectedDataTypeLinked</key><false/>');
    expect(privacy).toContain('<key>NSPrivacyCollectedDataTypeTracking</key><false/>');
  });

  test('is in English alone, which keeps iOS from mirroring it', async () => {
    expect(await written('ios/CloudKV.xcodeproj/project.pbxproj')).toMatch(
      /knownRegions = \(\s+en,\s+Base,\s+\)/,
    );
    expect(await plist('Info.plist')).not.toContain('CFBundleLocalizations');
  });

  test('runs on an iPad, under the configured identifier and app link', async () => {
    const project = await written('ios/CloudKV.xcodeproj/project.pbxproj');
    expect(project).toContain('TARGETED_DEVICE_FAMILY = "1,2"');
    expect(project).toMatch(/PRODUCT_BUNDLE_IDENTIFIER = "?org\.example\.kv/);
    expect(await plist('CloudKV.entitlements')).toContain('applinks:kv.example');
  });
});

describe('a release build refuses', () => {
  test.each([
    [{ LICENCE_PUBLIC_KEY: '' }, 'LICENCE_PUBLIC_KEY is not set'],
    [{ LICENCE_SERVER_URL: 'http://pro.example' }, 'LICENCE_SERVER_URL must be an https://'],
  ])('%o', async (env, problem) => {
    await expect(expo(['config'], env)).rejects.toThrow(problem);
  });

  test('to bundle without a licence server, also when Xcode or Gradle starts it', async () => {
    const bundle = [
      'export:embed',
      '--platform',
      'ios',
      '--dev',
      'false',
      '--bundle-output',
      'main.js',
    ];
    const env = { APP_RELEASE: '', LICENCE_SERVER_URL: '', LICENCE_PUBLIC_KEY: '' };
    await expect(expo(bundle, env)).rejects.toThrow('LICENCE_SERVER_URL is not set');
  });
});
