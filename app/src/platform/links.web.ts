/**
 * A link's path goes after the `#`. So no key name is sent to the local server, and a link that is
 * pasted into the address bar does not load the page again, which would end its sign-ins.
 */
export const linkStart = `${location.origin}/#`;

/** Reports the address that the page was loaded with. Later ones come through its history. */
export function onLinks(listener: (link: string) => void): () => void {
  listener(location.href);
  return () => {};
}
