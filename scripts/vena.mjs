import { buildApp, install } from './prepare.mjs';

install();
if (process.argv[2] === 'serve') buildApp();

const { register } = await import('tsx/esm/api');
register();
await import('../apps/server/src/cli/main.ts');
