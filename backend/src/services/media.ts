import {CrewError, formatAssetRef, getMediaId} from 'features/crewProtocol';

import type {ServerContext} from '../context';
import {
  loadCrewScope,
  readCrew,
  writeCrew,
  type CrewCaller,
  type CrewScope,
} from './access';
import {assertCrewCapacity, chargeStorage, ROW_OVERHEAD_BYTES} from './storage';

const EXPIRY_BATCH_SIZE = 500;

type Upload = {mediaId: string; incomingPath: string; byteCount: number};

/** Lets a route refuse an outsider before it reads the body. */
export function assertCanUpload(
  context: ServerContext,
  caller: CrewCaller,
): Promise<void> {
  return readCrew(context, caller, 'member', async () => undefined);
}

/** Returns the `assetRef`. A repeat of `mediaId` by its uploader keeps the first file. */
export function storeUpload(
  context: ServerContext,
  caller: CrewCaller,
  {mediaId, incomingPath, byteCount}: Upload,
): Promise<string> {
  const {crewId, authorRef} = caller;
  return writeCrew(context, caller, 'member', async ({queries, crew}) => {
    const existingMedia = await queries.findMedia(crewId, mediaId);
    if (existingMedia && existingMedia.authorRef !== authorRef) {
      throw new CrewError('id_conflict', 'mediaId belongs to another author.');
    }
    if (!existingMedia) {
      assertCrewCapacity(context, crew, byteCount + ROW_OVERHEAD_BYTES);
      chargeStorage(context, crew, byteCount + ROW_OVERHEAD_BYTES);
      await queries.saveMedia({
        crewId,
        id: mediaId,
        authorRef,
        byteCount,
        isAttached: false,
        createdAt: Date.now(),
      });
      await queries.updateCrew(crew);
      await context.mediaFiles.storeFile(incomingPath, crewId, mediaId);
    }
    return formatAssetRef(crewId, mediaId);
  });
}

export function assertCanDownload(
  context: ServerContext,
  caller: CrewCaller,
  mediaId: string,
): Promise<void> {
  return readCrew(context, caller, 'member', async ({queries}) => {
    if (!(await queries.findMedia(caller.crewId, mediaId))) {
      throw new CrewError('media_not_found', 'mediaId names no upload.');
    }
  });
}

/** An upload has one holder, so that deleting a post cannot delete another's photo. */
export async function attachMedia(
  {queries, crew}: CrewScope,
  authorRef: string,
  assetRef: string,
): Promise<void> {
  const media = await queries.findMedia(crew.id, getMediaId(assetRef));
  if (
    !media ||
    media.isAttached ||
    media.authorRef !== authorRef ||
    formatAssetRef(crew.id, media.id) !== assetRef
  ) {
    throw new CrewError(
      'media_not_found',
      'assetRef is not an unattached upload of authorRef in crewId.',
    );
  }
  await queries.saveMedia({...media, isAttached: true});
}

/**
 * The caller saves `scope.crew`. The file is deleted before the commit, so that
 * a crash leaves a row that can be deleted again, never a file without a row.
 */
export async function deleteMedia(
  {mediaFiles}: ServerContext,
  {queries, crew}: CrewScope,
  mediaId: string,
): Promise<void> {
  const media = await queries.findMedia(crew.id, mediaId);
  if (media) {
    crew.storageBytes -= media.byteCount + ROW_OVERHEAD_BYTES;
    await queries.deleteMedia(crew.id, mediaId);
    await mediaFiles.deleteFile(crew.id, mediaId);
  }
}

export async function deleteExpiredUploads(
  context: ServerContext,
): Promise<void> {
  const {repository, mediaFiles, limits} = context;
  const createdBefore = Date.now() - limits.unattachedMediaLifetimeMs;
  await mediaFiles.deleteIncomingFiles(createdBefore);
  const candidates = await repository.queries.listUnattachedMedia(
    createdBefore,
    EXPIRY_BATCH_SIZE,
  );
  for (const {crewId, id} of candidates) {
    await repository.runTransaction(async queries => {
      const crew = await queries.lockCrew(crewId);
      // A post can attach the upload between the listing and the lock.
      const media = await queries.findMedia(crewId, id);
      if (media && !media.isAttached) {
        const scope = await loadCrewScope(queries, crew);
        await deleteMedia(context, scope, id);
        await queries.updateCrew(scope.crew);
      }
    });
  }
}
