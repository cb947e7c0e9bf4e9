import { MINUTE_MS } from '@fifthset/domain';

/** Starts a download. */
export async function saveCsv(fileName: string, text: string): Promise<void> {
  const href = URL.createObjectURL(new Blob([text], { type: 'text/csv;charset=utf-8' }));
  Object.assign(document.createElement('a'), { href, download: fileName }).click();
  // Safari reads the file only after asking the user.
  setTimeout(() => URL.revokeObjectURL(href), MINUTE_MS);
}
