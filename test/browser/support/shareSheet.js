import { readFile } from 'node:fs/promises';

/** Downloads the file in the open share sheet, and returns its `name` and `bytes`. */
export async function downloadSharedFile(phone) {
  const downloadEvent = phone.frame.waitForEvent('download');
  await phone.frame.getByRole('link', { name: 'Download' }).click();
  const download = await downloadEvent;
  return { name: download.suggestedFilename(), bytes: await readFile(await download.path()) };
}
