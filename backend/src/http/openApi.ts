import { apiErrorSchema } from '@aboio/domain/errors';
import { PROTOCOL_VERSION, PROTOCOL_VERSION_HEADER } from '@aboio/domain/sync';
import type { INestApplication } from '@nestjs/common';
import { DocumentBuilder, SwaggerModule } from '@nestjs/swagger';

export function registerOpenApiDocument(app: INestApplication): void {
  const baseDocument = new DocumentBuilder()
    .setTitle('Aboio API')
    .setVersion(String(PROTOCOL_VERSION))
    .addBearerAuth()
    .addGlobalParameters({
      name: PROTOCOL_VERSION_HEADER,
      in: 'header',
      schema: { type: 'integer', default: PROTOCOL_VERSION },
    })
    .addGlobalResponse({ status: 'default', description: 'Error', standardSchema: apiErrorSchema })
    .build();

  SwaggerModule.setup('openapi', app, () => SwaggerModule.createDocument(app, baseDocument), {
    ui: false,
    raw: ['json'],
    jsonDocumentUrl: 'openapi.json',
  });
}
