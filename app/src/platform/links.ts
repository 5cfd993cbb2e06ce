import { Linking } from 'react-native';
import { config } from './config';

/** What one of the app's links starts with. */
export const linkStart = `${config.scheme}://`;

/** Reports the link that started the app, and each that reaches it from then on. */
export function onLinks(listener: (link: string) => void): () => void {
  let isListening = true;
  void Linking.getInitialURL().then((link) => isListening && link && listener(link));
  const subscription = Linking.addEventListener('url', ({ url }) => listener(url));
  return () => {
    isListening = false;
    subscription.remove();
  };
}
