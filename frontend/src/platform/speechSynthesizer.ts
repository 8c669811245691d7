export interface SpeechSynthesizer {
  /**
   * Interrupts any speech and says `text` in Brazilian Portuguese. Resolves when the speech ends or
   * is interrupted, and rejects when the speech engine fails.
   */
  speak: (text: string) => Promise<void>;
  stop: () => Promise<void>;
}
