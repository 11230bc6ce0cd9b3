import { Command, Option } from 'commander';

import type { ReadCommandOptions } from './read';
import type { StaffOptions } from './staff';

// Each command loads its own code, so that none waits for another's libraries.
const program = new Command('vena').description('Blood tests, explained.').showHelpAfterError();

program
  .command('serve')
  .description('serve the API, the app and the consoles')
  .action(async () => (await import('./serve')).serve());

program
  .command('read')
  .description('print the results of one lab report; a locked PDF takes VENA_PDF_PASSWORD')
  .argument('<file...>', 'PDF, picture or CSV files: the pages of the report')
  .option('--json', 'print JSON instead of a table')
  .option('--country <code>', 'such as US or DE, to settle a date that reads both ways')
  .action(async (files: string[], options: ReadCommandOptions) =>
    (await import('./read')).printReport(files, options)
  );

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
