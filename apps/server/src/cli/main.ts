import { Command, Option } from 'commander';

import type { StaffOptions } from './staff';

// Each command loads its own code, so that none waits for another's libraries.
const program = new Command('vena').description('Blood tests, explained.').showHelpAfterError();

program
  .command('serve')
  .description('serve the API, the app and the consoles')
  .action(async () => (await import('./serve')).serve());

program
  .command('staff')
  .description('manage staff accounts')
  .command('add')
  .description('add a doctor or an operator; asks for a password, or takes VENA_STAFF_PASSWORD')
  .addOption(new Option('--role <role>').choices(['doctor', 'admin']).makeOptionMandatory())
  .requiredOption('--email <email>')
  .option('--name <name>', 'as members will see it')
  .action(async (options: StaffOptions) => (await import('./staff')).addStaff(options));

try {
  await program.parseAsync();
} catch (error) {
  process.stderr.write(`vena: ${(error as Error).message}\n`);
  process.exitCode = 1;
}
