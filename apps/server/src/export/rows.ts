import { sql } from 'kysely';

import type { Scope } from '../access';
import type { Sealed } from '../sealing';

export type Rows = Record<string, unknown>[];

/** Everything else in a table with a `user_id` is exported, including tables yet to come. */
const WITHHELD = new Set([
  // Whoever held a signed-in device could reset the password with these.
  'email_codes.code',
  'mails.content',
  'users.password_hash',
  'users.wrapped_key',
  'users.totp_secret',
  // Another member's id, and a doctor's unsent words.
  'wallets.referred_by',
  'doctor_cases.draft',
]);

/** The member's rows by table, found through the database's own catalogue, with sealed columns opened. */
export async function collectRows(me: Scope): Promise<Record<string, Rows>> {
  const db = me.unrestricted.withoutPlugins();
  const { rows: owned } = await sql<{ name: string }>`
    select table_name as name from information_schema.columns
    where table_schema = current_schema() and column_name = 'user_id' order by 1`.execute(db);
  const tables: Record<string, Rows> = {};
  for (const name of ['users', ...owned.map(table => table.name)]) {
    const owner = sql.id(name === 'users' ? 'id' : 'user_id');
    const { rows } = await sql<
      Rows[number]
    >`select * from ${sql.id(name)} where ${owner} = ${me.id}`.execute(db);
    tables[name] = rows.map(row =>
      Object.fromEntries(
        Object.entries(row)
          .filter(([column]) => !WITHHELD.has(`${name}.${column}`))
          .map(([column, value]) => [
            column,
            Buffer.isBuffer(value) ? me.open(value as Sealed<unknown>) : value,
          ])
      )
    );
  }
  return tables;
}
