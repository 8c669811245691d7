import { type ChildProcess, fork } from 'node:child_process';

/** Runs a file of this directory in its own process. */
export function forkProcess(fileName: string, args: string[]): ChildProcess {
  return fork(new URL(fileName, import.meta.url), args, {
    execArgv: ['--conditions=source', '--import', '@swc-node/register/esm-register'],
  });
}
