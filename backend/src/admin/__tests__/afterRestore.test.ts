import { Readable } from 'node:stream';

import { expect, it } from 'vitest';

import { startReplica } from '@dev/reliability/replica.ts';
import { createServerFarm } from '@dev/reliability/serverFarm.ts';
import { setUpTestServer } from '@dev/server/__tests__/apiClient.ts';
import { restoreFarmBackup } from '@dev/server/farmBackup.ts';
import { signInToApi } from '@dev/testing/apiSession.ts';
import { insertLot } from '@dev/testing/herdFixtures.ts';

import { parseAdminCommand } from '../adminCommand.ts';
import { runAdminCommand } from '../runAdminCommand.ts';

const PASSWORD = 'senha-forte';

const server = setUpTestServer();

function runCommandLine(commandLine) {
  const command = parseAdminCommand(commandLine.split(' '));
  return runAdminCommand(command, server.databaseUrl, Readable.from([PASSWORD]));
}

async function createAccount(email) {
  await runCommandLine(`create-account --email ${email} --name Dono --expires-on 2090-03-10`);
  return (await signInToApi(server.url, { email, password: PASSWORD })).user;
}

async function getEpochAfterStart() {
  await (await startReplica(server.databaseUrl)).stop();
  return (await server.pool.query('SELECT epoch FROM server_epoch')).rows[0].epoch;
}

it('gives an account that is newer than the backup its former id', async () => {
  const lostUser = await createAccount('lost@aboio.test');
  await server.pool.query('DELETE FROM users WHERE id = $1', [lostUser.id]);

  expect((await createAccount('lost@aboio.test')).id).toBe(lostUser.id);
});

it('gives another id to a new account under the former address of an existing one', async () => {
  const movedUser = await createAccount('moved@aboio.test');
  await runCommandLine('change-email --email moved@aboio.test --new-email other@aboio.test');

  expect((await createAccount('moved@aboio.test')).id).not.toBe(movedUser.id);
});

it("lets a member's phone refill a lost farm that the operator creates again", async () => {
  const { farm, account, countServerRows } = await createServerFarm(server);
  const member = await server.createAccount();
  await server.addMember(farm.id, member.id, 'manager');
  const session = await signInToApi(server.url, member);
  const phone = await session.openPhone(session.farms[0]);
  await insertLot(phone);
  await phone.sync();
  await restoreFarmBackup(server.pool, farm.id, {});

  await runCommandLine(
    `create-farm --id ${farm.id} --email ${account.email} --name Retiro --city Jataí --state GO --area-ha 500`,
  );
  await server.addMember(farm.id, member.id, 'manager');
  await phone.sync();

  expect(await countServerRows('lots')).toBe(1);
});

it('keeps the epoch when the server restarts', async () => {
  expect(await getEpochAfterStart()).toBe(await getEpochAfterStart());
});

it('starts an epoch when the server starts on tables that were created anew', async () => {
  const previousEpoch = await getEpochAfterStart();

  await server.pool.query(`
    CREATE TABLE restored (LIKE server_epoch INCLUDING ALL);
    INSERT INTO restored TABLE server_epoch;
    DROP TABLE server_epoch;
    ALTER TABLE restored RENAME TO server_epoch`);

  expect(await getEpochAfterStart()).not.toBe(previousEpoch);
});
