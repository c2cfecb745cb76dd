// A browser has no keychain; its storage is private to the portal's origin.
export { readValue as readSecret, removeValue as removeSecret, writeValue as writeSecret } from './keyValue';
