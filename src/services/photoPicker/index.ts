export type Photo = {
  uri: string;
  width: number;
  height: number;
  /** The encoded file. It can still contain metadata such as the location. */
  base64: string;
};

export type PhotoPicker = {
  /** Downscales to `maxSize` pixels on the longer side. Resolves with null when the user cancels. */
  pickPhoto(options: {maxSize: number}): Promise<Photo | null>;
};
