import { copyText } from '../../platform/clipboard';
import { showToast } from '../../ui';

/** `what` starts the toast, as in "Path copied". */
export async function copyWithToast(what: string, text: string): Promise<void> {
  showToast((await copyText(text)) ? `${what} copied` : `${what} could not be copied`);
}
