import { config } from './config';

/** Cloudflare redirects only to https, so the page at that address forwards its answer to here. */
export const oauthReturnUrl = `${config.scheme}://oauth`;
