import type { Network } from '@downstage/client';
import NetInfo from '@react-native-community/netinfo';

// Otherwise the library polls a Google address. Configuring drops any listeners, so it comes first.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const network: Network = {
  watch(listener) {
    let reported: boolean | null = null;
    return NetInfo.addEventListener(({ isConnected }) => {
      // Android also calls for every change of signal strength.
      if (isConnected === null || isConnected === reported) return;
      reported = isConnected;
      listener(isConnected);
    });
  },
};
