import { sql, type Kysely } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    create table memories (
      id uuid primary key,
      user_id uuid not null references users on delete cascade,
      position bigint generated always as identity,
      summary bytea not null,
      created_at timestamptz not null
    );
    create index on memories (user_id, position);

    create table coach_exchanges (
      user_id uuid not null references users on delete cascade,
      id uuid not null,
      position bigint generated always as identity,
      content bytea not null,
      created_at timestamptz not null,
      primary key (user_id, id)
    );
    create index on coach_exchanges (user_id, position);

    create table coach_horizons (
      user_id uuid primary key references users on delete cascade,
      position bigint not null
    );
  `.execute(db);
}
