import {Mutex} from 'async-mutex';

import type {OutboxEntry} from 'features/crews';
import type {KeyValueStorage} from 'services/keyValueStorage';

const OUTBOX_KEY = 'crews.outbox';

const writeQueue = new Mutex();

/** Oldest first. */
export async function listOutboxEntries(
  storage: KeyValueStorage,
): Promise<OutboxEntry[]> {
  return JSON.parse((await storage.getItem(OUTBOX_KEY)) ?? '[]');
}

/** Updates run one at a time, in call order, and resolve once stored. */
export function updateOutbox(
  storage: KeyValueStorage,
  update: (entries: OutboxEntry[]) => OutboxEntry[],
): Promise<void> {
  return writeQueue.runExclusive(async () => {
    const entries = update(await listOutboxEntries(storage));
    await storage.setItem(OUTBOX_KEY, JSON.stringify(entries));
  });
}

export function deleteOutboxEntry(
  storage: KeyValueStorage,
  clientId: string,
): Promise<void> {
  return updateOutbox(storage, entries =>
    entries.filter(entry => entry.clientId !== clientId),
  );
}
