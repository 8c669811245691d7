import { Module, type OnModuleInit } from '@nestjs/common';

import { loadClassifier } from './intent/classifyIntent.ts';
import { VoiceController } from './voice.controller.ts';

@Module({ controllers: [VoiceController] })
export class VoiceModule implements OnModuleInit {
  /** Trains before the server listens, so that no request waits for it. */
  onModuleInit(): void {
    loadClassifier();
  }
}
