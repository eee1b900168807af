import type {PickedFile, TextFile} from 'services/files';

export function createFakeFiles() {
  const files = {
    savedFiles: [] as TextFile[],
    /** The content of the file that the user picks; null cancels the dialog. */
    pickedText: null as string | null,
    async saveFile(file: TextFile) {
      files.savedFiles.push(file);
      return true;
    },
    async pickFile(maxByteCount: number): Promise<PickedFile> {
      const text = files.pickedText;
      if (text === null) {
        return {type: 'cancelled'};
      }
      return text.length > maxByteCount
        ? {type: 'tooLarge'}
        : {type: 'text', text};
    },
  };
  return files;
}
