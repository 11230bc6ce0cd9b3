import { sql, type Kysely } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    create table notifications (
      id uuid primary key,
      user_id uuid not null references users on delete cascade,
      position bigint generated always as identity,
      title text not null,
      body text not null,
      link text not null,
      shown_to uuid[] not null default '{}',
      dismissed boolean not null default false,
      created_at timestamptz not null
    );
    create index on notifications (user_id, position);

    create table mails (
      id uuid primary key,
      user_id uuid not null references users on delete cascade,
      content bytea not null,
      attempts integer not null default 0,
      due_at timestamptz not null
    );
    create index on mails (due_at);
    create index on mails (user_id);
  `.execute(db);
}
