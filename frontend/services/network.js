import NetInfo from '@react-native-community/netinfo';

export function createNetworkMonitor(apiUrl) {
  // By default NetInfo probes a third party's URL.
  NetInfo.configure({ reachabilityUrl: `${apiUrl}/health` });
  return {
    subscribe: (onChange) => NetInfo.addEventListener((state) => onChange(state.isConnected !== false)),
  };
}
