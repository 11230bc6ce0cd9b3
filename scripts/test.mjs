import { buildApp, install, run } from './prepare.mjs';

install();
buildApp();
run('npx', ['vitest', 'run']);
run('npm', ['test', '--workspace', 'apps/mobile']);
