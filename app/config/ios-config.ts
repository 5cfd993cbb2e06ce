import type { ExpoConfig } from 'expo/config';
import type { Identity } from './identity';

/** Apple's reason codes, as React Native's and Expo's own privacy manifests declare them. */
const API_REASONS = {
  DiskSpace: ['E174.1', '85F4.1'],
  FileTimestamp: ['C617.1', '0A2A.1', '3B52.1'],
  SystemBootTime: ['35F9.1'],
  UserDefaults: ['CA92.1'],
};

/** The licence server keeps each order, with nothing that names its buyer. See docs/privacy.md. */
const PURCHASES = {
  NSPrivacyCollectedDataType: 'NSPrivacyCollectedDataTypePurchaseHistory',
  NSPrivacyCollectedDataTypeLinked: false,
  NSPrivacyCollectedDataTypeTracking: false,
  NSPrivacyCollectedDataTypePurposes: ['NSPrivacyCollectedDataTypePurposeAppFunctionality'],
};

export function iosConfig(
  { identifier, appLink }: Identity,
  isRelease: boolean,
): ExpoConfig['ios'] {
  return {
    bundleIdentifier: identifier,
    icon: { light: './assets/icon.png', dark: './assets/mark-dark.png' },
    supportsTablet: true,
    // The sign-in sheet returns to an https address only if the app holds its web credentials.
    associatedDomains: appLink && [`applinks:${appLink.host}`, `webcredentials:${appLink.host}`],
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      // The share sheet's Save Image writes as this app, and iOS ends an app that gives no reason.
      NSPhotoLibraryAddUsageDescription: 'An image that you share can be saved to your photos.',
      NSAppTransportSecurity: {
        NSAllowsArbitraryLoads: false,
        NSAllowsLocalNetworking: !isRelease,
      },
    },
    privacyManifests: {
      NSPrivacyTracking: false,
      NSPrivacyTrackingDomains: [],
      NSPrivacyCollectedDataTypes: [PURCHASES],
      NSPrivacyAccessedAPITypes: Object.entries(API_REASONS).map(([category, reasons]) => ({
        NSPrivacyAccessedAPIType: `NSPrivacyAccessedAPICategory${category}`,
        NSPrivacyAccessedAPITypeReasons: reasons,
      })),
    },
  };
}
