import { Argument, Command, Option } from 'commander';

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

const staff = program.command('staff').description('manage staff accounts');

staff
  .command('add')
  .description('add a doctor or an operator; asks for a password, or takes VENA_STAFF_PASSWORD')
  .addOption(new Option('--role <role>').choices(['doctor', 'admin']).makeOptionMandatory())
  .requiredOption('--email <email>')
  .option('--name <name>', 'as members will see it')
  .action(async (options: StaffOptions) => (await import('./staff')).addStaff(options));

for (const [name, description] of [
  ['disable', 'sign a member of staff out and refuse their sign-ins'],
  ['enable', 'let a disabled member of staff sign in again'],
] as const) {
  staff
    .command(name)
    .description(description)
    .requiredOption('--email <email>')
    .action(async ({ email }: StaffOptions) =>
      (await import('./staff')).switchStaff(email, name === 'disable')
    );
}

staff
  .command('authenticator')
  .description('print a new secret for one-time codes, replacing the old one')
  .requiredOption('--email <email>')
  .action(async ({ email }: StaffOptions) => (await import('./staff')).enrolStaff(email));

program
  .command('consented')
  .description('print as CSV what members allow for a purpose')
  .addArgument(new Argument('<purpose>').choices(['analytics', 'marketing', 'research']))
  .action(async (purpose: 'analytics' | 'marketing' | 'research') =>
    (await import('./consented')).printConsented(purpose)
  );

const deletions = program
  .command('deletions')
  .description('keep deleted accounts deleted across a restore');
deletions
  .command('list')
  .description('print the ids of deleted accounts')
  .action(async () => (await import('./deletions')).listDeletions());
deletions
  .command('replay')
  .description('delete the listed accounts again')
  .argument('<file>')
  .action(async (file: string) => (await import('./deletions')).replayDeletions(file));

try {
  await program.parseAsync();
} catch (error) {
  process.stderr.write(`vena: ${(error as Error).message}\n`);
  process.exitCode = 1;
}
