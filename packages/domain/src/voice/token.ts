export interface SpeechToken {
  /** Lowercase with no accents. A number is in digits, and any pause is a comma. */
  text: string;
  /** As transcribed. */
  spoken: string;
  /** A digit follows with no space, as after the letter of "A12". */
  touchesDigit?: boolean;
}

/** Omits the names that are also common words, such as "dê" and "ele". */
export const LETTERS_BY_NAME: ReadonlyMap<string, string> = new Map(
  Object.entries({
    be: 'b',
    ce: 'c',
    efe: 'f',
    ge: 'g',
    aga: 'h',
    jota: 'j',
    ka: 'k',
    eme: 'm',
    ene: 'n',
    pe: 'p',
    erre: 'r',
    te: 't',
    ve: 'v',
    xis: 'x',
    ze: 'z',
  }),
);

export function isIntegerToken(token: SpeechToken | undefined): boolean {
  return token !== undefined && /^\d+$/.test(token.text);
}
