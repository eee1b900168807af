import {Router, type Request, type Response} from 'express';
import multer from 'multer';
import {rm} from 'node:fs/promises';
import {z} from 'zod';

import {CREW_LIMITS, CrewError, randomIdSchema} from 'features/crewProtocol';

import type {ServerContext} from '../context';
import {authenticateCaller, readPathIds} from '../http/authentication';
import {
  assertCanDownload,
  assertCanUpload,
  storeUpload,
} from '../services/media';

const MAX_MULTIPART_FRAMING_BYTES = 4096;
const uploadFieldsSchema = z.object({mediaId: randomIdSchema});

function createSizeError(): CrewError {
  return new CrewError(
    'too_large',
    `maxMediaBytes is ${CREW_LIMITS.maxMediaBytes}.`,
  );
}

function convertUploadError(error?: NodeJS.ErrnoException): Error {
  if (error?.code === 'LIMIT_FILE_SIZE') {
    return createSizeError();
  }
  // A file system error is the server's failure, not the request's.
  return error?.syscall
    ? error
    : new CrewError(
        'invalid_request',
        'The body must be multipart/form-data with the parts mediaId and file.',
      );
}

export function createMediaRouter(context: ServerContext): Router {
  const {directory, incomingDirectory} = context.mediaFiles;
  const parseMultipart = multer({
    dest: incomingDirectory,
    limits: {
      fileSize: CREW_LIMITS.maxMediaBytes,
      files: 1,
      fields: 1,
      fieldSize: 64,
    },
  }).single('file');

  async function receiveFile(
    request: Request,
    response: Response,
  ): Promise<Express.Multer.File> {
    const maxBodyBytes =
      CREW_LIMITS.maxMediaBytes + MAX_MULTIPART_FRAMING_BYTES;
    if (Number(request.get('Content-Length')) > maxBodyBytes) {
      throw createSizeError();
    }
    return new Promise((resolve, reject) =>
      parseMultipart(request, response, (error?: unknown) =>
        error || !request.file
          ? reject(convertUploadError(error as Error | undefined))
          : resolve(request.file),
      ),
    );
  }

  return Router()
    .post('/crews/:crewId/media', async (request, response) => {
      const caller = await authenticateCaller(context, request);
      await assertCanUpload(context, caller);
      const file = await receiveFile(request, response);
      let assetRef;
      try {
        assetRef = await storeUpload(context, caller, {
          mediaId: uploadFieldsSchema.parse(request.body).mediaId,
          incomingPath: file.path,
          byteCount: file.size,
        });
      } finally {
        await rm(file.path, {force: true});
      }
      response.json({assetRef});
    })
    .get('/crews/:crewId/media/:mediaId', async (request, response) => {
      const caller = await authenticateCaller(context, request);
      const {mediaId} = readPathIds(request);
      await assertCanDownload(context, caller, mediaId);
      response.sendFile(`${caller.crewId}/${mediaId}`, {root: directory});
    });
}
