import {
  access,
  constants,
  mkdir,
  open,
  readdir,
  rename,
  rm,
  stat,
} from 'node:fs/promises';
import path from 'node:path';

/** Stores each upload as `<directory>/<crewId>/<mediaId>`. Callers pass validated ids. */
export type MediaFiles = {
  directory: string;
  /** Receives uploads in progress. It is on the same volume, so that a rename is atomic. */
  incomingDirectory: string;
  storeFile(incomingPath: string, crewId: string, id: string): Promise<void>;
  deleteFile(crewId: string, id: string): Promise<void>;
  deleteCrewFiles(crewId: string): Promise<void>;
  deleteIncomingFiles(modifiedBefore: number): Promise<void>;
};

async function flushToDisk(filePath: string): Promise<void> {
  const handle = await open(filePath, 'r');
  try {
    await handle.sync();
  } finally {
    await handle.close();
  }
}

export async function openMediaFiles(directory: string): Promise<MediaFiles> {
  const incomingDirectory = path.join(directory, 'incoming-uploads');
  await mkdir(incomingDirectory, {recursive: true});
  await access(directory, constants.W_OK);

  return {
    directory,
    incomingDirectory,
    async storeFile(incomingPath, crewId, id) {
      const crewDirectory = path.join(directory, crewId);
      await flushToDisk(incomingPath);
      await mkdir(crewDirectory, {recursive: true});
      await rename(incomingPath, path.join(crewDirectory, id));
      await Promise.all([flushToDisk(crewDirectory), flushToDisk(directory)]);
    },
    deleteFile: (crewId, id) =>
      rm(path.join(directory, crewId, id), {force: true}),
    deleteCrewFiles: crewId =>
      rm(path.join(directory, crewId), {force: true, recursive: true}),
    async deleteIncomingFiles(modifiedBefore) {
      for (const fileName of await readdir(incomingDirectory)) {
        const filePath = path.join(incomingDirectory, fileName);
        // An upload that finishes during this loop has no file here any more.
        const stats = await stat(filePath).catch(() => null);
        if (stats && stats.mtimeMs < modifiedBefore) {
          await rm(filePath, {force: true});
        }
      }
    },
  };
}
