import {
  type InterpretRequest,
  interpretRequestSchema,
  type VoiceAction,
  voiceActionSchema,
} from '@aboio/domain/voice';
import { Body, Controller, HttpCode, Post } from '@nestjs/common';
import { ApiOkResponse } from '@nestjs/swagger';

import { UserAccess } from '../access/accessRule.ts';
import { interpretSpeech } from './interpretSpeech.ts';

@Controller('voice')
export class VoiceController {
  @Post('interpret')
  @HttpCode(200)
  @UserAccess()
  @ApiOkResponse({ standardSchema: voiceActionSchema })
  interpretSpeech(
    @Body({ schema: interpretRequestSchema }) request: InterpretRequest,
  ): VoiceAction {
    return interpretSpeech(request);
  }
}
