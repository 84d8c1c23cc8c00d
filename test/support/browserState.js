/** Returns the size of the JS heap and its typed arrays in MB, after a garbage collection. */
export async function getMemoryUsageMb(page) {
  const cdpSession = await page.context().newCDPSession(page);
  await cdpSession.send('HeapProfiler.collectGarbage');
  const { usedSize, backingStorageSize } = await cdpSession.send('Runtime.getHeapUsage');
  return (usedSize + backingStorageSize) / 1e6;
}

/** Returns the paths in the IndexedDB store that backs the documents and cache directories. */
export function listStoredFiles(page) {
  return page.evaluate(async () => {
    const awaitRequest = (request) => new Promise((resolve) => (request.onsuccess = () => resolve(request.result)));
    const database = await awaitRequest(indexedDB.open('runtrue-files'));
    return awaitRequest(database.transaction('files').objectStore('files').getAllKeys());
  });
}
