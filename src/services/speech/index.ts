export type Speech = {
  /** Interrupts any earlier text. `languageTag` is a BCP 47 tag. */
  speakText(text: string, languageTag: string): Promise<void>;
};
