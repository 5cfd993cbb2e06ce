import { Linking } from 'react-native';

/** Opens a page in the user's own browser, where they are already signed in to Cloudflare. */
export async function openLink(url: string): Promise<void> {
  await Linking.openURL(url);
}
