import { ApiError, RuleError } from '@aboio/domain/errors';
import { nameSchema } from '@aboio/domain/text';
import { expect, it } from 'vitest';

import { convertToAppError, translateError } from '..';
import * as featureTexts from '../pt-BR';

it.each([
  ['a rule error', new RuleError('row_exists'), 'Este registro já foi salvo.'],
  ['a stored error', convertToAppError(new RuleError('row_exists')), 'Este registro já foi salvo.'],
  [
    'an API error',
    new ApiError(401, { code: 'invalid_credentials', message: '' }),
    'E-mail ou senha incorretos.',
  ],
  ['a schema error', nameSchema.safeParse('').error, 'Preencha este campo.'],
  ['an unknown code', new RuleError('from_a_newer_server'), 'Algo deu errado. Tente de novo.'],
  ['a bug', new TypeError('undefined is not a function'), 'Algo deu errado. Tente de novo.'],
])('translates %s', (_description, error, expectedText) => {
  expect(translateError(error)).toBe(expectedText);
});

it('defines each error code in one feature only', () => {
  const codes = Object.values(featureTexts).flatMap((texts) => Object.keys(texts.errors ?? {}));

  expect(codes.filter((code, index) => codes.indexOf(code) !== index)).toEqual([]);
});
