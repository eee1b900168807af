/** Dismissing the system share sheet is not an error. */
export type Sharing = {
  shareText(text: string): Promise<void>;
  /** `uri` comes from `ImageCapture`. */
  shareImage(uri: string): Promise<void>;
  saveImage(uri: string): Promise<'saved' | 'denied'>;
};
