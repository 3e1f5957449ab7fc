import { EXPORT_FORMATS } from './exportFormats';
import { writeFileAtomically } from './writeFileAtomically';

/**
 * Streams the pigs of `sessions` to the file at `path`, one page at a time. `onProgress` receives
 * the number of pigs written so far. If `signal` aborts, it rejects and leaves no file.
 */
export function writeExport(options) {
  const { files, exportRepository, sessions, format, language, path, signal, onProgress } = options;
  let pigCount = 0;

  function forEachPigPage(session, writePigs) {
    return exportRepository.forEachPigPage(session.id, async (pigs) => {
      if (signal.aborted) {
        throw new Error(`Export to ${path} was aborted`);
      }
      await writePigs(pigs);
      pigCount += pigs.length;
      onProgress(pigCount);
    });
  }

  return writeFileAtomically(files, path, (write) =>
    EXPORT_FORMATS[format].writeContent({ sessions, forEachPigPage, write, language }),
  );
}
