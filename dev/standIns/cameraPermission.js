/** The permission functions of `platform.camera`. The user accepts the first request. */
export function createCameraPermission({ getStatus, setStatus }) {
  return {
    getPermissionStatus: async () => getStatus(),
    async requestPermission() {
      if (getStatus() === 'undetermined') setStatus('granted');
      return getStatus();
    },
  };
}
