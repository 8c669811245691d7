import { execFileSync } from 'node:child_process';
import { mkdir, writeFile } from 'node:fs/promises';

import { SCHEMA_VERSION } from '@aboio/domain/sync';

import type { Database } from '@/database/Database';
import { MIGRATIONS } from '@/database/migrations';

import { startTestServer } from '../server/testServer.ts';
import { SimulatedPhone } from '../simulation/SimulatedPhone.ts';
import type { ActionName } from '../simulation/userActions.ts';
import { signInToApi } from '../testing/apiSession.ts';
import { FIXTURE_LOGIN, FIXTURES_DIRECTORY } from './schemaFixtures.ts';
import { FARM_REQUEST } from './serverFarm.ts';

// Writes this release's phone and server databases as SQL text. Needs pg_dump on PATH.

async function dumpPhone(database: Database): Promise<string> {
  const objects = await database.getAll<{ type: string; name: string; sql: string }>(
    "SELECT type, name, sql FROM sqlite_schema WHERE name NOT LIKE 'sqlite_%'",
  );
  const statements = objects.map(({ sql }) => sql);
  for (const { name } of objects.filter(({ type }) => type === 'table')) {
    const columns = await database.getAll<{ name: string }>(
      'SELECT name FROM pragma_table_info(:name)',
      { name },
    );
    const literals = columns.map((column) => `quote("${column.name}")`).join(" || ', ' || ");
    const rows = await database.getAll<{ text: string }>(`SELECT ${literals} AS text FROM ${name}`);
    statements.push(...rows.map(({ text }) => `INSERT INTO ${name} VALUES (${text})`));
  }
  return [...statements, `PRAGMA user_version = ${MIGRATIONS.length}`, ''].join(';\n');
}

/** Leaves out comments and psql's own commands. */
function dumpServer(databaseUrl: string): string {
  const sql = execFileSync('pg_dump', ['--inserts', '--no-owner', '--no-privileges', databaseUrl]);
  return sql.toString().replaceAll(/^(--.*|\\.*)?\n/gm, '');
}

async function runActions(phone: SimulatedPhone, names: ActionName[]): Promise<void> {
  for (const [choice, name] of names.entries()) {
    await phone.runAction({ name, choice });
  }
}

const server = await startTestServer();
try {
  const session = await signInToApi(server.url, await server.createAccount(FIXTURE_LOGIN));
  let serial = 0;
  const phone = new SimulatedPhone(session);
  const farm = await session.createFarm(FARM_REQUEST);
  await phone.openFarm(farm.id, () => (serial += 1));
  await phone.sync();
  await runActions(phone, [
    'createLot',
    'registerAnimal',
    'registerAnimal',
    'weighAnimal',
    'createEntry',
  ]);
  await phone.sync();
  await runActions(phone, ['weighAnimal']);
  await phone.syncWithFault({
    phoneIndex: 0,
    pageRowCount: 5000,
    splitsPages: false,
    fault: { kind: 'lostResponse', requestIndex: 0 },
  });
  await runActions(phone, [
    'registerAnimal',
    'editAnimalNotes',
    'weighAnimal',
    'settleEntry',
    'sellAnimal',
    'priceSale',
    'deleteWeighing',
  ]);

  const outputDirectory = new URL(`schema-${SCHEMA_VERSION}/`, FIXTURES_DIRECTORY);
  await mkdir(outputDirectory, { recursive: true });
  await writeFile(new URL('phone.sql', outputDirectory), await dumpPhone(phone.database));
  await writeFile(new URL('server.sql', outputDirectory), dumpServer(server.databaseUrl));
} finally {
  await server.stop();
}
