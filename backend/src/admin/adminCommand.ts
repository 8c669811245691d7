import { parseArgs } from 'node:util';

import { emailSchema } from '@aboio/domain/auth';
import { areaHaSchema, farmSchema } from '@aboio/domain/farms';
import { nameSchema } from '@aboio/domain/text';
import { z } from 'zod';

import { OperatorError, parseOperatorInput } from '../process/operatorError.ts';

const USAGE = `Usage: npm run admin -- COMMAND

  migrate
  create-account --email EMAIL --name NAME --expires-on YYYY-MM-DD|none
  set-subscription --email EMAIL --expires-on YYYY-MM-DD|none
  reset-password --email EMAIL
  verify-email --email EMAIL
  change-email --email EMAIL --new-email EMAIL
  create-farm --id UUID --email EMAIL --name NAME --city CITY --state UF --area-ha NUMBER
  start-epoch

create-account and reset-password read the password from standard input.`;

/** A subscription lasts through the given day in Brasília time. */
const expirySchema = z
  .string('is required')
  .refine(
    (value) => value === 'none' || z.iso.date().safeParse(value).success,
    'must be a date as YYYY-MM-DD, or none',
  )
  .transform((value) => (value === 'none' ? null : new Date(`${value}T23:59:59.999-03:00`)));

const adminCommandSchema = z.discriminatedUnion(
  'command',
  [
    z.strictObject({ command: z.literal('migrate') }),
    z.strictObject({
      command: z.literal('create-account'),
      email: emailSchema,
      name: nameSchema,
      'expires-on': expirySchema,
    }),
    z.strictObject({
      command: z.literal('set-subscription'),
      email: emailSchema,
      'expires-on': expirySchema,
    }),
    z.strictObject({ command: z.literal('reset-password'), email: emailSchema }),
    z.strictObject({ command: z.literal('verify-email'), email: emailSchema }),
    z.strictObject({
      command: z.literal('change-email'),
      email: emailSchema,
      'new-email': emailSchema,
    }),
    z.strictObject({
      command: z.literal('create-farm'),
      email: emailSchema,
      ...farmSchema.pick({ id: true, name: true, city: true, state: true }).shape,
      'area-ha': z.coerce.number('must be a number').pipe(areaHaSchema),
    }),
    z.strictObject({ command: z.literal('start-epoch') }),
  ],
  'must be one of those below',
);
export type AdminCommand = z.infer<typeof adminCommandSchema>;

export function parseAdminCommand(args: string[]): AdminCommand {
  try {
    const { positionals, values } = parseArgs({
      args,
      allowPositionals: true,
      options: {
        email: { type: 'string' },
        'new-email': { type: 'string' },
        name: { type: 'string' },
        'expires-on': { type: 'string' },
        id: { type: 'string' },
        city: { type: 'string' },
        state: { type: 'string' },
        'area-ha': { type: 'string' },
      },
    });
    return parseOperatorInput(adminCommandSchema, { command: positionals.join(' '), ...values });
  } catch (error) {
    throw new OperatorError(`${(error as Error).message}\n\n${USAGE}`);
  }
}
