import { osName } from 'expo-device';

export const deviceName = osName ? `Web (${osName})` : 'Web';

export const builtInServer = { address: window.location.origin, fixed: true };
