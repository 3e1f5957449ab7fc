/** Stand-in for `platform.transfers`, which moves files between `fileSystem` and `fetch`. */
export function createTransfers({ fetch, fileSystem }) {
  return {
    async uploadFile({ url, path, headers, signal }) {
      const body = fileSystem.readFile(path);
      const response = await fetch(url, { method: 'PUT', body, headers, signal });
      return { status: response.status, text: await response.text() };
    },

    async downloadFile({ url, path, headers, signal }) {
      const response = await fetch(url, { headers, signal });
      // Like the phone's library, this writes the body of an error response to `path` too.
      fileSystem.writeFile(path, new Uint8Array(await response.arrayBuffer()));
      return { status: response.status, contentType: response.headers.get('Content-Type') };
    },
  };
}
