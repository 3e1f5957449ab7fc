import { createEmitter } from './emitter';

/** Stand-ins for `platform.fetch` and `platform.connectivity` that obey an airplane mode switch. */
export function createNetwork({ fetch, isAirplaneMode = false }) {
  const changes = createEmitter();
  let isOnline = !isAirplaneMode;

  function sendRequest(input, options) {
    const request = input instanceof Request && !options ? input : new Request(input, options);
    return new Promise((resolve, reject) => {
      const failRequest = () => reject(new TypeError('Network request failed'));
      if (!isOnline) return failRequest();
      // A request in flight fails too, although the server may already have handled it.
      const unsubscribe = changes.subscribe(failRequest);
      fetch(request).then(resolve, reject).finally(unsubscribe);
    });
  }

  function subscribe(listener) {
    let isSubscribed = true;
    const unsubscribe = changes.subscribe(listener);
    Promise.resolve().then(() => isSubscribed && listener(isOnline));
    return () => {
      isSubscribed = false;
      unsubscribe();
    };
  }

  function setAirplaneMode(isEnabled) {
    if (isOnline === !isEnabled) return;
    isOnline = !isEnabled;
    changes.emit(isOnline);
  }

  return { fetch: sendRequest, connectivity: { subscribe }, setAirplaneMode };
}
