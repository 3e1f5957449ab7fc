import NetInfo from '@react-native-community/netinfo';

// The reachability probe polls a third-party host. Requests to the API detect reachability instead.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const connectivity = {
  // isConnected is null while the state is unknown, which must not prevent a request.
  subscribe: (listener) =>
    NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false)),
};
