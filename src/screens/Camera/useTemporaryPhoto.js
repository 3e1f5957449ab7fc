import { useEffect, useRef, useState } from 'react';
import { useWorkspace } from '../hooks/useWorkspace';

/** Holds the path of a captured photo, and removes the file when it is replaced or the screen closes. */
export function useTemporaryPhoto() {
  const { files } = useWorkspace().platform;
  const [temporaryPath, setTemporaryPath] = useState(null);
  const isMountedRef = useRef(false);

  useEffect(() => {
    isMountedRef.current = true;
    return () => {
      isMountedRef.current = false;
    };
  }, []);

  useEffect(() => () => removeFile(files, temporaryPath), [files, temporaryPath]);

  // A capture can finish after the user has left the screen.
  const setPath = (path) =>
    isMountedRef.current ? setTemporaryPath(path) : removeFile(files, path);

  return [temporaryPath, setPath];
}

function removeFile(files, path) {
  if (path !== null) {
    // The file is in a directory that the system clears, so a failure loses nothing.
    files.remove(path).catch(() => {});
  }
}
