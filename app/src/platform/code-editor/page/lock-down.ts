const POLICY = "default-src 'none'; style-src 'unsafe-inline'; base-uri 'none'; form-action 'none'";

/**
 * Expo's page comes with no content security policy, in a web view that may read files. By now the
 * page has all that it needs, so it gives up every way to load or send anything.
 */
export function lockDown() {
  const policy = document.createElement('meta');
  policy.httpEquiv = 'Content-Security-Policy';
  policy.content = POLICY;
  document.head.append(policy);

  // No policy covers leaving the page. Newer web views let a page refuse, and a link that is
  // dropped on it is the one way there that needs no script.
  const { navigation } = window as { navigation?: EventTarget };
  navigation?.addEventListener('navigate', (event) => event.preventDefault());
  window.addEventListener('dragover', (event) => event.preventDefault());
  window.addEventListener('drop', (event) => event.preventDefault());
}
