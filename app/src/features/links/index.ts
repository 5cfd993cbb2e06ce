export { copyItems } from './copy-items';
export { DAMAGED_LINK, LinkBanner, useLinks } from './incoming-links';
