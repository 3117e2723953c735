// Writes docs/openapi.json from the schemas that the server checks requests with: `npx tsx scripts/openapi.ts`.
import { writeFileSync } from 'node:fs';
import path from 'node:path';
import { describeApi } from '../backend/src/openapi';
import { ROOT } from './run';

writeFileSync(path.join(ROOT, 'docs', 'openapi.json'), `${JSON.stringify(describeApi(), null, 2)}\n`);
