/** Punctuation at the end belongs to the sentence, not to the address. */
const WEB_LINK = /(https?:\/\/[^\s<>"]*[^\s<>".,;:!?)\]'’”»])/i;

export type TextPart = {text: string; isLink: boolean};

/** Only HTTP and HTTPS addresses are links, so a post cannot open another scheme. */
export function splitWebLinks(text: string): TextPart[] {
  // With one capture group, `split` puts the matches at the odd indexes.
  return text
    .split(WEB_LINK)
    .map((part, index) => ({text: part, isLink: index % 2 === 1}))
    .filter(part => part.text !== '');
}
