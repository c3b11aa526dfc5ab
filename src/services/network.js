import NetInfo from '@react-native-community/netinfo';

// `isConnected` is null while the state is unknown, which must not block a request.
const isOfflineState = (state) => state.isConnected === false;

export function createNetwork() {
  // The default configuration polls a Google endpoint every minute on iOS.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  return {
    isOffline: async () => isOfflineState(await NetInfo.fetch()),
    subscribe: (listener) => NetInfo.addEventListener((state) => listener(isOfflineState(state))),
  };
}
