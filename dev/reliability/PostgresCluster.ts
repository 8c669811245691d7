import { type ChildProcess, execFileSync, spawn } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { retry } from 'es-toolkit';

import { runWithClient } from '@backend/database/runWithClient.ts';

const NOBODY_ID = 65_534;
/** PostgreSQL refuses to run as root. */
const PROCESS_OPTIONS = {
  cwd: tmpdir(),
  ...(process.getuid?.() === 0 && { uid: NOBODY_ID, gid: NOBODY_ID }),
};

function getProgramPath(name: string): string {
  return join(execFileSync('pg_config', ['--bindir'], { encoding: 'utf8' }).trim(), name);
}

/** A PostgreSQL server in a temporary directory, which listens only on a socket in that directory. */
export class PostgresCluster {
  private readonly directory = join(tmpdir(), `aboio-${randomUUID().slice(0, 8)}`);
  private postmaster: ChildProcess | undefined;
  readonly url = `postgres://postgres@${encodeURIComponent(this.directory)}/postgres`;

  async create(): Promise<void> {
    const options = ['--username=postgres', '--auth=trust', '--encoding=UTF8', '--no-locale'];
    execFileSync(getProgramPath('initdb'), [...options, this.directory], PROCESS_OPTIONS);
    await this.start();
  }

  async restart(): Promise<void> {
    await this.stop('SIGINT');
    await this.start();
  }

  /** Kills every process of the cluster, so that none writes its buffers, and starts it again. */
  async crash(): Promise<void> {
    const { rows } = await runWithClient(this.url, (client) =>
      client.query<{ pid: number }>(
        `SELECT pid FROM pg_stat_activity
         WHERE pid <> pg_backend_pid() AND backend_type <> 'autovacuum worker'`,
      ),
    );
    // A running postmaster would end the other processes itself after the first kill.
    this.postmaster?.kill('SIGSTOP');
    rows.forEach(({ pid }) => process.kill(pid, 'SIGKILL'));
    await this.stop('SIGKILL');
    await this.start();
  }

  async destroy(): Promise<void> {
    this.postmaster?.kill('SIGCONT');
    await this.stop('SIGINT');
    await rm(this.directory, { recursive: true, force: true });
  }

  private async start(): Promise<void> {
    this.postmaster = spawn(
      getProgramPath('postgres'),
      ['-D', this.directory, '-k', this.directory, '--listen_addresses='],
      { ...PROCESS_OPTIONS, stdio: 'ignore' },
    );
    await retry(() => runWithClient(this.url, (client) => client.query('SELECT')), {
      retries: 600,
      delay: 100,
    });
  }

  private async stop(signal: NodeJS.Signals): Promise<void> {
    if (this.postmaster?.kill(signal)) {
      await once(this.postmaster, 'exit');
    }
  }
}
