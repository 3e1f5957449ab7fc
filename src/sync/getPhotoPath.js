/** `localUri` is relative to the documents directory, which iOS moves when the app is updated. */
export function getPhotoPath(files, localUri) {
  return `${files.getDocumentsDirectory()}/${localUri}`;
}
