import { photoReferenceSchema } from '@aboio/domain/readings';
import { type CanActivate, type ExecutionContext, Injectable } from '@nestjs/common';

import type { AuthenticatedRequest } from '../access/currentUserId.ts';
import { parseRequest } from '../http/requestValidation.ts';
import { MediaService } from './media.service.ts';

/** Guards run before interceptors, so the file of a refused upload is never buffered. */
@Injectable()
export class UploadGuard implements CanActivate {
  constructor(private readonly media: MediaService) {}

  async canActivate(context: ExecutionContext): Promise<boolean> {
    const { session, query } = context.switchToHttp().getRequest<Required<AuthenticatedRequest>>();
    await this.media.authorizeUpload(session.userId, parseRequest(photoReferenceSchema, query));
    return true;
  }
}
