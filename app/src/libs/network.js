import NetInfo from '@react-native-community/netinfo';

// NetInfo would otherwise test the connection against a Google address.
NetInfo.configure({ reachabilityShouldRun: () => false });

/** Calls back when the device joins or leaves a network. */
export const onNetworkChange = (listener) => NetInfo.addEventListener(() => listener());

export const isOnMobileData = async () => (await NetInfo.fetch()).type === 'cellular';
