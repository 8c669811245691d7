import { Module } from '@nestjs/common';

import { AttemptsRepository } from './attempts.repository.ts';
import { AttemptsService } from './attempts.service.ts';

@Module({ providers: [AttemptsService, AttemptsRepository], exports: [AttemptsService] })
export class AttemptsModule {}
