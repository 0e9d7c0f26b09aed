import NetInfo from '@react-native-community/netinfo';

export const network = {
  subscribe(onChange) {
    // By default NetInfo polls a third party's URL for `isInternetReachable`, which the app does not read.
    NetInfo.configure({ reachabilityShouldRun: () => false });
    return NetInfo.addEventListener((state) => onChange(state.isConnected !== false));
  },
};
