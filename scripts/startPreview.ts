import { parseArgs } from 'node:util';

import { runExpoCli } from './preview/expoCli';

const { port } = parseArgs({
  options: { port: { type: 'string', default: '8081' } },
}).values;

runExpoCli(['start', '--web', '--localhost', '--port', port]).catch(
  (error: unknown) => {
    console.error(String(error));
    process.exitCode = 1;
  },
);
