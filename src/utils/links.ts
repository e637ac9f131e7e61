export interface TextSegment {
  text: string;
  isLink: boolean;
}

/** An http(s) URL. It can hold balanced parentheses, and never ends in a sentence's punctuation. */
const URL_PATTERN =
  /(\bhttps?:\/\/(?:[^\s<>"()]|\([^\s()]*\))*(?:[^\s<>"().,;:!?'’”…\]]|\([^\s()]*\)))/i;

export function splitLinks(text: string): TextSegment[] {
  // With a capturing group, split puts the matches at the odd indexes.
  return text.split(URL_PATTERN).map((part, index) => ({ text: part, isLink: index % 2 === 1 }));
}
