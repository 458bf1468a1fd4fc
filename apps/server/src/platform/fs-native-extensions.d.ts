// Pinned to a release without types, because 1.6.0 crashes Node 20 on import.
declare module 'fs-native-extensions' {
  export function tryLock(descriptor: number): boolean;
}
