/** Without a trailing slash. A release build sends tokens and badges over TLS or not at all. */
export function serverAddress(): string {
  const address = process.env.EXPO_PUBLIC_API_URL?.trim().replace(/\/+$/, '');
  if (!address) throw new Error('Set EXPO_PUBLIC_API_URL to the server’s address.');
  if (!__DEV__ && !address.startsWith('https://')) {
    throw new Error('In a release build, EXPO_PUBLIC_API_URL must start with https://.');
  }
  return address;
}
