/** NetInfo listens to `navigator.connection` where there is one, which misses going offline. */
export function watchNetwork(report: (connected: boolean) => void): () => void {
  const watching = new AbortController();
  window.addEventListener('online', () => report(true), watching);
  window.addEventListener('offline', () => report(false), watching);
  return () => watching.abort();
}
