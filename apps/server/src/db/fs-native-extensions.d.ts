// 1.6 has types of its own, but crashes Node 20 as it loads.
declare module 'fs-native-extensions' {
  /** Takes an exclusive lock on an open file. False if someone else holds one. */
  export function tryLock(descriptor: number): boolean;
}
