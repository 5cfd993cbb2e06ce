/** What the app is told by its build (on a phone) or by the local server (in a browser). */
export type AppConfig = {
  apiBaseUrl: string;
  oauth: {
    /** Where the consent page is. */
    authorizeBaseUrl: string;
    /** Where the token and revoke calls go: the relay, in a browser. */
    baseUrl: string;
    clientId: string;
    redirectUri: string;
  } | null;
  whyNoOauth: string | null;
  /** With a key and no server, a licence still verifies but none can be bought or restored. */
  licence: { serverUrl: string | null; publicKey: string } | null;
  whyNoLicence: string | null;
  /** The phone app's URL scheme, without the colon. */
  scheme: string;
  /** Whether the phone app has claimed the OAuth redirect as an app link. */
  appLinks: boolean;
};
