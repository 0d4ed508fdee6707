/** Blobs by name. */
export interface BlobShelf {
  put(name: string, blob: Blob): Promise<void>;
  get(name: string): Promise<Blob | undefined>;
  delete(name: string): Promise<unknown>;
  names(): Promise<string[]>;
}

const openCache = (): Promise<Cache> => caches.open('toolkit.captures');
const keyOf = (name: string): string => `/captures/${name}`;

/** Outlasts a reload. */
export const lastingShelf: BlobShelf = {
  put: async (name, blob) =>
    (await openCache()).put(keyOf(name), new Response(blob)),
  get: async name => (await (await openCache()).match(keyOf(name)))?.blob(),
  delete: async name => (await openCache()).delete(keyOf(name)),
  names: async () =>
    (await (await openCache()).keys()).map(({url}) =>
      url.slice(url.lastIndexOf('/') + 1),
    ),
};

export const memoryShelf = (): BlobShelf => {
  const blobs = new Map<string, Blob>();
  return {
    put: async (name, blob) => {
      blobs.set(name, blob);
    },
    get: async name => blobs.get(name),
    delete: async name => blobs.delete(name),
    names: async () => [...blobs.keys()],
  };
};
