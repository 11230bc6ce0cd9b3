import { sql, type Kysely } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    create table journey_cycles (
      user_id uuid not null references users on delete cascade,
      number integer not null,
      content bytea not null,
      updated_at timestamptz not null,
      primary key (user_id, number)
    );
  `.execute(db);
}
