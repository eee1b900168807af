export type TextFile = {name: string; mimeType: string; text: string};

export type PickedFile =
  | {type: 'text'; text: string}
  | {type: 'tooLarge'}
  | {type: 'cancelled'};

/** The system's file dialogs. */
export type Files = {
  /** Resolves with false when the user cancels. */
  saveFile(file: TextFile): Promise<boolean>;
  /** A file above `maxByteCount` is not read. */
  pickFile(maxByteCount: number): Promise<PickedFile>;
};
