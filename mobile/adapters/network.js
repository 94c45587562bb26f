import { REQUEST_TIMEOUT_MS } from '@guzhi/contract/limits';
import NetInfo from '@react-native-community/netinfo';
import axios from 'axios';

const ONLINE_PROBE_INTERVAL_MS = 60_000;
const OFFLINE_PROBE_INTERVAL_MS = 5000;

/** Passes the result of each probe to `listener`, until the returned function is called. */
const startProbing = (healthUrl, listener) => {
  let isStopped = false;
  let timer;

  const probeServer = async () => {
    const isOnline = await axios.head(healthUrl, { timeout: REQUEST_TIMEOUT_MS }).then(
      () => true,
      () => false,
    );
    if (isStopped) return;
    timer = setTimeout(
      probeServer,
      isOnline ? ONLINE_PROBE_INTERVAL_MS : OFFLINE_PROBE_INTERVAL_MS,
    );
    listener(isOnline);
  };

  probeServer();
  return () => {
    isStopped = true;
    clearTimeout(timer);
  };
};

export const createNetwork = ({ apiUrl }) => {
  // NetInfo's own probe is not used. Even with `useNativeReachability: false`, it overwrites the
  // result with that of Android, which asks a Google host that a Chinese SIM cannot reach.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  return {
    subscribe(listener) {
      let stopProbing;
      const removeNetInfoListener = NetInfo.addEventListener(({ isConnected }) => {
        stopProbing?.();
        if (isConnected === false) listener(false);
        else stopProbing = startProbing(`${apiUrl}/health`, listener);
      });

      return () => {
        removeNetInfoListener();
        stopProbing?.();
      };
    },
  };
};
