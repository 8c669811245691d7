import { ApiError } from '@aboio/domain/errors';
import {
  MAX_PHOTO_BYTES,
  MEDIA_FILE_FIELD,
  type PhotoReference,
  photoReferenceSchema,
  type UploadResponse,
  uploadResponseSchema,
} from '@aboio/domain/readings';
import {
  Controller,
  Get,
  HttpCode,
  HttpStatus,
  Param,
  Post,
  Query,
  StreamableFile,
  UploadedFile,
  UseGuards,
  UseInterceptors,
} from '@nestjs/common';
import { FileInterceptor } from '@nestjs/platform-express';
import { ApiBody, ApiConsumes, ApiOkResponse } from '@nestjs/swagger';

import { FarmAccess, UserAccess } from '../access/accessRule.ts';
import { CurrentUserId } from '../access/currentUserId.ts';
import { MediaService } from './media.service.ts';
import { UploadGuard } from './upload.guard.ts';

const BINARY_SCHEMA = { type: 'string', format: 'binary' };
const UPLOAD_LIMITS = { fileSize: MAX_PHOTO_BYTES, files: 1, fields: 0 };

@Controller('media')
export class MediaController {
  constructor(private readonly media: MediaService) {}

  @Post()
  @UserAccess()
  @UseGuards(UploadGuard)
  @UseInterceptors(FileInterceptor(MEDIA_FILE_FIELD, { limits: UPLOAD_LIMITS }))
  @HttpCode(HttpStatus.OK)
  @ApiConsumes('multipart/form-data')
  @ApiBody({ schema: { type: 'object', properties: { [MEDIA_FILE_FIELD]: BINARY_SCHEMA } } })
  @ApiOkResponse({ standardSchema: uploadResponseSchema })
  uploadPhoto(
    @CurrentUserId() userId: string,
    @Query({ schema: photoReferenceSchema }) reference: PhotoReference,
    @UploadedFile() file: { buffer: Buffer } | undefined,
  ): Promise<UploadResponse> {
    if (!file) {
      throw new ApiError(400, {
        code: 'request_invalid',
        message: `The body must be multipart, with the image in the part named ${MEDIA_FILE_FIELD}`,
      });
    }
    return this.media.storePhoto(userId, reference, file.buffer);
  }

  @Get(':farmId/:photoId')
  @FarmAccess({ view: ['herd', 'field', 'reports'] })
  @ApiOkResponse({ content: { 'image/*': { schema: BINARY_SCHEMA } } })
  async downloadPhoto(
    @Param({ schema: photoReferenceSchema }) reference: PhotoReference,
  ): Promise<StreamableFile> {
    const { content, mimeType } = await this.media.readPhoto(reference);
    return new StreamableFile(content, { type: mimeType });
  }
}
