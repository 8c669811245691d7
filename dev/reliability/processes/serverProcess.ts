import { z } from 'zod';

import { startReplica } from '../replica.ts';

process.on('disconnect', () => process.exit());
const replica = await startReplica(z.string().parse(process.argv[2]));
process.send?.(replica.url);
