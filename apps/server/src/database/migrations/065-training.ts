import { sql, type Kysely } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    create table training_plans (
      user_id uuid primary key references users on delete cascade,
      content bytea not null
    );

    create table plan_sessions (
      user_id uuid not null references users on delete cascade,
      id uuid not null,
      date date not null,
      content bytea not null,
      primary key (user_id, id)
    );
    create index on plan_sessions (user_id, date);

    create table workouts (
      user_id uuid not null references users on delete cascade,
      id uuid not null,
      started_at timestamptz not null,
      summary bytea not null,
      route bytea not null,
      primary key (user_id, id)
    );
    create index on workouts (user_id, started_at);
  `.execute(db);
}
