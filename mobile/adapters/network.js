import NetInfo from '@react-native-community/netinfo';

// Both fields are null until they are known, which must not show the offline banner.
const isOnline = ({ isConnected, isInternetReachable }) =>
  isConnected !== false && isInternetReachable !== false;

export const createNetwork = ({ apiUrl }) => {
  // NetInfo's default probe and Android's own both ask Google, which a Chinese SIM cannot reach.
  NetInfo.configure({
    useNativeReachability: false,
    reachabilityUrl: `${apiUrl}/health`,
    reachabilityTest: async (response) => response.status === 200,
  });

  return {
    subscribe: (listener) => NetInfo.addEventListener((state) => listener(isOnline(state))),
  };
};
