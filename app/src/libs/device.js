import { modelName } from 'expo-device';

export const deviceName = modelName ?? undefined;

/** A phone app can be pointed at any server; a build may bring its company's address along. */
export const builtInServer = { address: process.env.EXPO_PUBLIC_SERVER_URL ?? '', fixed: false };
