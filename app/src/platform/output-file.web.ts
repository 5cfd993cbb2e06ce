import type { OutputFile } from './output-file';
import { safeFileName } from './safe-file-name';

// The browser starts reading some time after the click, and does not say when.
const DOWNLOAD_START_MS = 60_000;

export function createOutputFile(): OutputFile {
  // A blob's bytes live outside the page's heap, and joining blobs copies none of them.
  let file = new Blob();

  function download(name: string, mimeType = 'application/octet-stream') {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob([file], { type: mimeType }));
    link.download = safeFileName(name);
    link.click();
    setTimeout(() => URL.revokeObjectURL(link.href), DOWNLOAD_START_MS);
    return Promise.resolve(true);
  }

  return {
    write(bytes, position) {
      const after = file.slice(position + bytes.length);
      file = new Blob([file.slice(0, position), bytes as Uint8Array<ArrayBuffer>, after]);
    },

    truncate(size) {
      file = file.slice(0, size);
    },

    share: download,
    save: download,

    discard() {
      file = new Blob();
    },
  };
}
