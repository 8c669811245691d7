import type { MemberFarm } from '@aboio/domain/farms';

import type { TestAccount } from '../server/testAccounts.ts';
import type { TestServer } from '../server/testServer.ts';
import { type ApiSession, signInToApi } from '../testing/apiSession.ts';
import type { TestPhone } from '../testing/testFarm.ts';

export const FARM_REQUEST = {
  name: 'Fazenda Teste',
  city: 'Goiânia',
  state: 'GO',
  areaHa: 500,
} as const;

interface ServerFarm {
  account: TestAccount;
  session: ApiSession;
  farm: MemberFarm;
  /** The owner's phone, after its first sync. */
  phone: TestPhone;
  countServerRows: (tableName: string) => Promise<number | null>;
}

/** Creates an account and a farm on `server`, whose phone reaches it at `apiUrl`. */
export async function createServerFarm(
  server: TestServer,
  apiUrl = server.url,
): Promise<ServerFarm> {
  const account = await server.createAccount();
  const session = await signInToApi(apiUrl, account);
  const farm = await session.createFarm(FARM_REQUEST);
  const phone = await session.openPhone(farm);
  await phone.sync();

  async function countServerRows(tableName: string): Promise<number | null> {
    const { rowCount } = await server.pool.query(
      'SELECT FROM synced_rows WHERE farm_id = $1 AND table_name = $2',
      [farm.id, tableName],
    );
    return rowCount;
  }
  return { account, session, farm, phone, countServerRows };
}
