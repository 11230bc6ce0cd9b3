import { sql, type Kysely } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    create table cycle_logs (
      user_id uuid primary key references users on delete cascade,
      entries bytea not null
    );

    create table learning_progress (
      user_id uuid primary key references users on delete cascade,
      percents bytea not null
    );
  `.execute(db);
}
