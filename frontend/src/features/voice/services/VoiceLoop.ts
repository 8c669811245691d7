import type { VoiceCommand } from '@aboio/domain/voice';
import { compact } from 'es-toolkit';

import { getErrorCode, t } from '@/i18n';
import { logUnexpectedError } from '@/i18n/errors';
import type { PlatformServices } from '@/platform';
import { createEventChannel } from '@/platform/eventChannel';

import {
  cancelCommand,
  confirmCommand,
  type Dialogue,
  type DialogueContext,
  EMPTY_DIALOGUE,
  handleUndoReply,
  handleUtterance,
  selectChoice,
  setCommand,
  undoLastSave,
} from './dialogue';
import { formatReadBack } from './reviewCommand';

/** The recognizer times out after a few seconds of silence, so this is several minutes. */
const MAX_SILENT_ATTEMPT_COUNT = 120;

export interface VoiceLoopContext extends DialogueContext {
  services: Pick<
    PlatformServices,
    'locationProvider' | 'network' | 'speechRecognizer' | 'speechSynthesizer'
  >;
}

export type VoicePhase = 'paused' | 'speaking' | 'listening' | 'processing';
type PauseReason = 'user' | 'blur' | 'background' | 'editing';

export interface VoiceSnapshot {
  phase: VoicePhase;
  transcript: string;
  dialogue: Dialogue;
  /** The failure that stopped the loop. A pending command can still be confirmed by touch. */
  errorCode: string | null;
  /** True when the speech engine failed on the last read-back. */
  isMuted: boolean;
}

/** Cycles through listening, processing and speaking. The microphone is on only while listening. */
export class VoiceLoop {
  private snapshot: VoiceSnapshot = {
    phase: 'paused',
    transcript: '',
    dialogue: EMPTY_DIALOGUE,
    errorCode: null,
    isMuted: false,
  };
  private readonly changes = createEventChannel();
  private readonly pauseReasons = new Set<PauseReason>();
  private audio = new AbortController();

  constructor(private readonly context: VoiceLoopContext) {}

  readonly subscribe = this.changes.subscribe;
  readonly getSnapshot = (): VoiceSnapshot => this.snapshot;

  /** Checks the connection and asks for the microphone, then listens. Also retries after a failure. */
  start(): Promise<void> {
    const { network, speechRecognizer } = this.context.services;
    this.pauseReasons.delete('user');
    this.pauseReasons.delete('blur');
    return this.runStep(async (dialogue) => {
      await speechRecognizer.requestAccess();
      this.update({ errorCode: (await network.isConnected()) ? null : 'voice_offline' });
      return dialogue;
    });
  }

  pause(reason: PauseReason): void {
    this.pauseReasons.add(reason);
    this.restartAudio();
  }

  /** Reads the pending command back and listens, unless another reason to pause remains. */
  resume(reason: PauseReason): void {
    this.pauseReasons.delete(reason);
    this.restartAudio();
  }

  setConnected(isConnected: boolean): void {
    if (this.snapshot.errorCode === (isConnected ? 'voice_offline' : null)) {
      this.update({ errorCode: isConnected ? null : 'voice_offline' });
      this.restartAudio();
    }
  }

  confirm(): Promise<void> {
    return this.runStep((dialogue) => confirmCommand(this.context, dialogue));
  }

  cancel(): Promise<void> {
    return this.runStep(cancelCommand);
  }

  selectChoice(choiceIndex: number): Promise<void> {
    return this.runStep((dialogue) => selectChoice(this.context, dialogue, choiceIndex));
  }

  editCommand(command: VoiceCommand): Promise<void> {
    return this.runStep((dialogue) => setCommand(this.context, dialogue, command));
  }

  undoLastSave(): Promise<void> {
    return this.runStep(undoLastSave);
  }

  private update(fields: Partial<VoiceSnapshot>): void {
    this.snapshot = { ...this.snapshot, ...fields };
    this.changes.emit();
  }

  /** Ignores `step` while another runs, so a tap together with a spoken "confirmar" saves once. */
  private async runStep(
    step: (dialogue: Dialogue) => Dialogue | Promise<Dialogue>,
    transcript = '',
  ): Promise<void> {
    if (this.snapshot.phase === 'processing') {
      return;
    }
    this.stopAudio();
    const dialogue = { ...this.snapshot.dialogue, feedback: null, isUndoPending: false };
    this.update({ phase: 'processing', transcript, dialogue });
    try {
      this.update({ dialogue: await step(dialogue), phase: 'paused' });
      this.restartAudio({ hasNewFeedback: true });
    } catch (error) {
      this.stopWithError(error);
    }
  }

  private stopWithError(error: unknown): void {
    logUnexpectedError(error);
    const code = getErrorCode(error);
    this.update({ phase: 'paused', errorCode: code === 'speech_offline' ? 'voice_offline' : code });
  }

  private stopAudio(): void {
    this.audio.abort();
    if (this.snapshot.phase === 'speaking') {
      this.context.services.speechSynthesizer.stop().catch(logUnexpectedError);
    }
  }

  private restartAudio({ hasNewFeedback = false } = {}): void {
    if (this.snapshot.phase === 'processing') {
      return;
    }
    this.stopAudio();
    if (this.pauseReasons.size > 0 || this.snapshot.errorCode !== null) {
      this.update({ phase: 'paused' });
      return;
    }
    const { pending, feedback, isUndoPending } = this.snapshot.dialogue;
    // A question is always repeated, so that no later "sim" answers a forgotten one.
    const feedbackText = (hasNewFeedback || isUndoPending) && feedback?.text;
    const speech = compact([feedbackText, pending && formatReadBack(pending)]).join(' ');
    this.audio = new AbortController();
    const { signal } = this.audio;
    this.speakText(speech)
      .then(() => this.listenForUtterance(signal))
      .catch((error: unknown) => this.stopWithError(error));
  }

  private async speakText(text: string): Promise<void> {
    if (text === '') {
      return;
    }
    this.update({ phase: 'speaking' });
    try {
      await this.context.services.speechSynthesizer.speak(text);
      this.update({ isMuted: false });
    } catch {
      this.update({ isMuted: true });
    }
  }

  private async listenForUtterance(signal: AbortSignal): Promise<void> {
    for (let attemptCount = 0; !signal.aborted; attemptCount += 1) {
      if (attemptCount === MAX_SILENT_ATTEMPT_COUNT) {
        return this.pause('user');
      }
      this.update({ phase: 'listening' });
      const text = await this.context.services.speechRecognizer.listen({
        signal,
        vocabulary: t('voice.vocabulary').split(','),
        onPartialTranscript: (transcript) => this.update({ transcript }),
      });
      if (text !== '' && !signal.aborted) {
        const handleText = this.snapshot.dialogue.isUndoPending ? handleUndoReply : handleUtterance;
        return this.runStep((dialogue) => handleText(this.context, dialogue, text), text);
      }
    }
  }
}
