import { makeAutoObservable } from 'mobx';

export class ConnectivityStore {
  isOnline = true;

  constructor({ platform }) {
    makeAutoObservable(this, {}, { autoBind: true });
    this.dispose = platform.connectivity.subscribe(this.setOnline);
  }

  setOnline(isOnline) {
    this.isOnline = isOnline;
  }
}
