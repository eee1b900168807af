import {CrewError} from 'features/crewProtocol';

import type {ServerContext} from '../context';
import type {CrewRecord} from '../repository/types';

/** Charged for each post, report and upload besides its content, so that tiny items also count. */
export const ROW_OVERHEAD_BYTES = 512;

export function assertServerCapacity(
  {storage, limits}: ServerContext,
  byteCount: number,
): void {
  const totalBytes = storage.measuredBytes + storage.addedBytes;
  if (totalBytes + byteCount > limits.maxTotalStorageBytes) {
    throw new CrewError(
      'server_storage_full',
      'The server has reached maxTotalStorageBytes.',
    );
  }
}

export function assertCrewCapacity(
  {limits}: ServerContext,
  crew: CrewRecord,
  byteCount: number,
): void {
  if (crew.storageBytes + byteCount > limits.maxCrewStorageBytes) {
    throw new CrewError(
      'crew_storage_full',
      `maxCrewStorageBytes is ${limits.maxCrewStorageBytes}.`,
    );
  }
}

export function chargeStorage(
  context: ServerContext,
  crew: CrewRecord,
  byteCount: number,
): void {
  assertServerCapacity(context, byteCount);
  crew.storageBytes += byteCount;
}

export async function refreshTotalStorage({
  storage,
  repository,
}: ServerContext): Promise<void> {
  // A write that commits during the query can be missing from the sum, so it stays in addedBytes.
  const includedBytes = storage.addedBytes;
  storage.measuredBytes = await repository.queries.sumStorageBytes();
  storage.addedBytes -= includedBytes;
}
