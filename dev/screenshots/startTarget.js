import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { startRealServer } from '../../test/support/startRealServer';
import { loadDemoData } from '../demo/loadDemoData';
import { buildPreview, startBuiltPreview } from '../preview/previewServer';

/** Describes the preview that `npm run dev` serves at `previewUrl`. */
export function describeRunningTarget(previewUrl) {
  async function findLatestMessage(address) {
    const messages = await (await fetch(`${previewUrl}/dev/messages`)).json();
    return messages.findLast((message) => message.to === address);
  }
  return { previewUrl, apiUrl: `${previewUrl}/api`, mailbox: { findLatestMessage } };
}

/** Starts a temporary server with the demo data, and a preview built from the current source. */
export async function startTemporaryTarget(addCleanup) {
  const outputDirectory = await mkdtemp(join(tmpdir(), 'pluckscore-preview-'));
  addCleanup(() => rm(outputDirectory, { recursive: true }));
  await buildPreview({ outputDirectory, isProduction: false });

  const { url: apiUrl, mailbox, stop } = await startRealServer();
  addCleanup(stop);
  await loadDemoData({ apiUrl, mailbox });

  const preview = await startBuiltPreview({ apiUrl, mailbox, outputDirectory });
  addCleanup(preview.stop);
  return { previewUrl: preview.url, apiUrl, mailbox };
}
