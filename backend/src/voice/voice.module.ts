import { Module } from '@nestjs/common';

import { VoiceController } from './voice.controller.ts';

@Module({ controllers: [VoiceController] })
export class VoiceModule {}
