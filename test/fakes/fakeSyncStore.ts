import type {CloudFailure} from 'features/sync';
import {SyncStoreError, type SyncStore} from 'services/syncStore';

/** The files of one cloud account, by name. Devices that share it sync with each other. */
export type FakeCloud = Map<string, string>;

type FakeRequest = {
  operation: 'list' | 'read' | 'write' | 'delete';
  name?: string;
  byteCount?: number;
};

/** It is signed out unless it gets a `cloud`. */
export function createFakeSyncStore(cloud?: FakeCloud) {
  async function runRequest<Result>(
    request: FakeRequest,
    perform: () => Result,
  ): Promise<Result> {
    await store.beforeRequest(request);
    const {failure} = store;
    if (failure && (failure !== 'full' || request.operation === 'write')) {
      throw new SyncStoreError(failure);
    }
    store.requests.push(request);
    const result = perform();
    await store.afterRequest(request);
    return result;
  }

  const store = {
    provider: 'icloud' as SyncStore['provider'],
    cloud: cloud ?? (new Map() as FakeCloud),
    installationId: 'installation-1',
    failure: (cloud ? null : 'signedOut') as CloudFailure | null,
    /** These files are listed, but the system has not downloaded them. */
    undownloadedNames: new Set<string>(),
    requests: [] as FakeRequest[],
    /** A pending promise makes the cloud slow, and a rejection loses the request. */
    beforeRequest: async (_request: FakeRequest): Promise<void> => undefined,
    /** A rejection loses the response to a request that took effect. */
    afterRequest: async (_request: FakeRequest): Promise<void> => undefined,

    getInstallationId: async (): Promise<string> => store.installationId,
    async signIn(): Promise<void> {
      if (store.failure === 'signedOut') {
        store.failure = null;
      }
    },
    listFiles: (): Promise<string[]> =>
      runRequest({operation: 'list'}, () => [...store.cloud.keys()].sort()),
    readFile: (name: string): Promise<string | null> =>
      runRequest({operation: 'read', name}, () =>
        store.undownloadedNames.has(name)
          ? null
          : store.cloud.get(name) ?? null,
      ),
    writeFile: (name: string, text: string): Promise<void> =>
      runRequest({operation: 'write', name, byteCount: text.length}, () => {
        store.cloud.set(name, text);
      }),
    deleteFile: (name: string): Promise<void> =>
      runRequest({operation: 'delete', name}, () => {
        store.cloud.delete(name);
      }),
  };
  return store;
}
