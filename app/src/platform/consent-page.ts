import { openAuthSessionAsync } from 'expo-web-browser';
import { Platform } from 'react-native';
import { config } from './config';

// Before iOS 17.4 the sign-in sheet can end only on a custom scheme.
const hasAppLink =
  config.appLinks && (Platform.OS !== 'ios' || parseFloat(Platform.Version) >= 17.4);

/** Cloudflare redirects only to https. Without an app link, the page there forwards its answer. */
const RETURN_URL = hasAppLink ? config.oauth?.redirectUri : `${config.scheme}://oauth`;

let isOpen = false;

/** Resolves to the address that the system browser came back with, or `null` if it was closed. */
export async function openConsentPage(url: string): Promise<string | null> {
  if (isOpen) return null;
  isOpen = true;
  const session = openAuthSessionAsync(url, RETURN_URL, { preferUniversalLinks: hasAppLink });
  const ended = await session.finally(() => (isOpen = false));
  return ended.type === 'success' ? ended.url : null;
}
