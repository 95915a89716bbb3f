/** Fills the browser's cache. expo-image's own prefetch sends no headers on the web. */
export function prefetchPhoto(uri: string, headers: Record<string, string>): Promise<boolean> {
  return fetch(uri, { headers })
    .then(async (response) => response.ok && (await response.blob()).size > 0)
    .catch(() => false);
}
