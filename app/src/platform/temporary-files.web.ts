/** A browser's temporary files are blobs, which go with the page. */
export function clearTemporaryFiles(): void {}
