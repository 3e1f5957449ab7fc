import { action, makeObservable, observable, onBecomeObserved, onBecomeUnobserved } from 'mobx';
import { getPhotoPath } from '../sync/getPhotoPath';

/** The camera permission and the photo files. Photo rows are saved with their pig. */
export class PhotoStore {
  /** True from a refused request until access is granted or no screen shows it any more. */
  isCameraDenied = false;

  #workspace;
  #unsubscribeFromAppState;

  constructor(workspace) {
    this.#workspace = workspace;
    makeObservable(this, { isCameraDenied: observable, setCameraDenied: action });

    // The permission changes in the system settings, so it is read again on return to the app.
    onBecomeObserved(this, 'isCameraDenied', () => {
      this.#unsubscribeFromAppState = workspace.platform.appState.subscribe(() =>
        this.#refreshPermission(),
      );
    });
    onBecomeUnobserved(this, 'isCameraDenied', () => {
      this.#unsubscribeFromAppState();
      this.setCameraDenied(false);
    });
  }

  /** Shows the system prompt if the user can still be asked, and resolves to whether access is granted. */
  async requestCameraAccess() {
    const { camera } = this.#workspace.platform;
    const currentStatus = await camera.getPermissionStatus();
    const status =
      currentStatus === 'undetermined' ? await camera.requestPermission() : currentStatus;
    this.setCameraDenied(status !== 'granted');
    return status === 'granted';
  }

  setCameraDenied(isCameraDenied) {
    this.isCameraDenied = isCameraDenied;
  }

  /** Moves a captured file into the user's photo directory and returns its unsaved Photo. */
  async importPhoto({ pigId, organ, temporaryPath }) {
    const { platform, photoDirectory } = this.#workspace;
    const { files } = platform;
    const id = platform.createUuid();
    const localUri = `${photoDirectory}/${id}.jpg`;
    await files.makeDirectory(getPhotoPath(files, photoDirectory));
    await files.move(temporaryPath, getPhotoPath(files, localUri));
    const takenAt = new Date().toISOString();
    return { id, pigId, organ, localUri, remoteKey: null, uploadState: 'pending', takenAt };
  }

  /** Resolves to the absolute path of the photo's file, which it downloads if this phone lacks it. */
  async loadPhotoFile({ id, localUri }) {
    const { platform, syncStore } = this.#workspace;
    const { files } = platform;
    const isOnDevice = localUri !== null && (await files.exists(getPhotoPath(files, localUri)));
    return getPhotoPath(files, isOnDevice ? localUri : await syncStore.downloadPhoto({ id }));
  }

  async #refreshPermission() {
    if ((await this.#workspace.platform.camera.getPermissionStatus()) === 'granted') {
      this.setCameraDenied(false);
    }
  }
}
