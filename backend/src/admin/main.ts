import { parseDatabaseUrl } from '../config/config.ts';
import { runEntryPoint } from '../process/runEntryPoint.ts';
import { parseAdminCommand } from './adminCommand.ts';
import { runAdminCommand } from './runAdminCommand.ts';

await runEntryPoint(async () => {
  const command = parseAdminCommand(process.argv.slice(2));
  console.log(await runAdminCommand(command, parseDatabaseUrl(process.env)));
});
