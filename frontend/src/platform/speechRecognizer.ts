export type SpeechErrorCode =
  | 'speech_denied'
  | 'speech_unavailable'
  | 'speech_language_missing'
  | 'speech_offline'
  | 'speech_interrupted';

export interface ListenOptions {
  /** Switches the microphone off. */
  signal: AbortSignal;
  onPartialTranscript: (transcript: string) => void;
  /** Words that the recognizer should favor. */
  vocabulary?: string[];
}

/** The system's Brazilian Portuguese dictation. A failure is a `RuleError` with a `SpeechErrorCode`. */
export interface SpeechRecognizer {
  /** Shows the permission prompt when needed. `listen` never does. */
  requestAccess: () => Promise<void>;
  /** Resolves with one utterance once the microphone is off: empty after silence or an abort. */
  listen: (options: ListenOptions) => Promise<string>;
}
