import { Linking } from 'react-native';

/** Reports the link that opened the app, then each one that arrives. Returns how to stop. */
export function watchIncomingLinks(onLink: (link: string) => void): () => void {
  void Linking.getInitialURL().then((link) => link && onLink(link));
  const subscription = Linking.addEventListener('url', ({ url }) => onLink(url));
  return () => subscription.remove();
}
