import { RuleError } from '@aboio/domain/errors';

import type { ListenOptions, SpeechErrorCode, SpeechRecognizer } from '@/platform/speechRecognizer';

export class FakeSpeechRecognizer implements SpeechRecognizer {
  errorCode: SpeechErrorCode | null = null;
  private endUtterance: ((transcript: string) => void) | null = null;

  get isListening(): boolean {
    return this.endUtterance !== null;
  }

  requestAccess(): Promise<void> {
    return this.errorCode ? Promise.reject(new RuleError(this.errorCode)) : Promise.resolve();
  }

  async listen({ signal }: ListenOptions): Promise<string> {
    await this.requestAccess();
    if (signal.aborted) {
      return '';
    }
    return new Promise((resolve) => {
      const abort = (): void => this.sayPhrase('');
      signal.addEventListener('abort', abort);
      this.endUtterance = (transcript) => {
        signal.removeEventListener('abort', abort);
        this.endUtterance = null;
        resolve(transcript);
      };
    });
  }

  /** As on a phone, a phrase said while the microphone is off is lost. */
  sayPhrase(transcript: string): void {
    this.endUtterance?.(transcript);
  }
}
