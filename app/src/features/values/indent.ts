import { space } from '../../ui';

/** Deeper levels share one indent, or there would be no room left for their text. */
const DEEPEST_INDENT = 10;

export const indent = (depth: number) => Math.min(depth, DEEPEST_INDENT) * space.lg;
