/** Has the browser store the app's files, so that it loads offline. Browsers allow that over HTTPS and on localhost. */
export function keepAppFiles(): void {
  if (!__DEV__) navigator.serviceWorker?.register('/app/sw.js').catch(() => undefined);
}
