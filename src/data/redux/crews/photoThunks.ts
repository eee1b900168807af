import {concatBytes} from '@noble/ciphers/utils.js';

import {collectChunks} from 'data/redux/collectChunks';
import {showNotice} from 'data/redux/notice/slice';
import type {AppThunk} from 'data/redux/types';
import {CREW_LIMITS} from 'features/crewProtocol';
import {
  decodeBase64Chunks,
  encodeBase64Chunks,
  getEncryptedPhotoSize,
  MAX_PHOTO_SIZES,
  stripPhotoMetadata,
  type CrewPhoto,
  type PreparedPhoto,
} from 'features/crews';
import {translate} from 'i18n';
import {getMedia, saveMedia} from 'repositories/crewPosts';
import {getCrew} from 'repositories/crews';

import {getCrewClient} from './crewClient';

/** Resolves with null when the user cancels, and after a notice when the photo cannot be used. */
export function pickCrewPhoto(
  usage: keyof typeof MAX_PHOTO_SIZES,
): AppThunk<Promise<PreparedPhoto | null>> {
  return async (dispatch, _getState, {services}) => {
    const maxSize = MAX_PHOTO_SIZES[usage];
    const picked = await services.photoPicker.pickPhoto({maxSize});
    if (!picked) {
      return null;
    }
    const chunks = await collectChunks(decodeBase64Chunks(picked.base64));
    const file = stripPhotoMetadata(concatBytes(...chunks));
    if (
      !file ||
      getEncryptedPhotoSize(file.bytes.length) > CREW_LIMITS.maxMediaBytes
    ) {
      const key = file ? 'crews.photo.tooLarge' : 'crews.photo.unsupported';
      dispatch(showNotice({text: translate(key), tone: 'error'}));
      return null;
    }
    return {
      mimeType: file.mimeType,
      width: picked.width,
      height: picked.height,
      base64: (await collectChunks(encodeBase64Chunks(file.bytes))).join(''),
    };
  };
}

/**
 * Resolves with the photo as base64, and downloads it only once. It is not a
 * query, because a pending query delays the invalidation of all others.
 */
export function loadCrewPhoto({
  crewId,
  mediaId,
  authorRef,
}: Omit<CrewPhoto, 'mimeType'>): AppThunk<Promise<string>> {
  return async (_dispatch, _getState, context) => {
    const stored = await getMedia(context.database, crewId, mediaId);
    if (stored !== null) {
      return stored;
    }
    const crew = await getCrew(context.database, crewId);
    if (!crew) {
      throw new Error(`No crew with crewId ${crewId}`);
    }
    const client = await getCrewClient(context, crew);
    const photoBase64 = await client.downloadPhoto(mediaId, authorRef);
    await saveMedia(context.database, crewId, mediaId, photoBase64);
    return photoBase64;
  };
}
