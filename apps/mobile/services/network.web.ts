export const configureNetworkProbe = (): void => undefined;

/** NetInfo listens only to `navigator.connection` where there is one, which can miss going offline. */
export const onNetworkChange: typeof import('./network').onNetworkChange = (listener) => {
  const listening = new AbortController();
  const tell = (): void => listener({ isConnected: navigator.onLine, isInternetReachable: null });
  for (const event of ['online', 'offline'])
    window.addEventListener(event, tell, { signal: listening.signal });
  return () => listening.abort();
};
