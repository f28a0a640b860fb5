import { getErrorMessage } from '@/api/errors';
import { showToast } from '@/lib/toast';

/** Runs a download, and shows its failure as a toast. */
export async function saveFile(download: () => Promise<void>): Promise<void> {
  try {
    await download();
  } catch (error) {
    showToast(getErrorMessage(error), 'error');
  }
}
