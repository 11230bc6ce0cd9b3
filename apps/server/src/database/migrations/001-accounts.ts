import { sql, type Kysely } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    create table users (
      id uuid primary key,
      email text not null unique,
      role text not null check (role in ('member', 'doctor', 'admin')),
      password_hash text,
      wrapped_key bytea not null,
      details bytea not null,
      sample boolean not null,
      created_at timestamptz not null
    );
    create unique index users_one_sample on users (sample) where sample;

    create table sign_ins (
      id uuid primary key,
      user_id uuid not null references users on delete cascade,
      generation integer not null,
      expires_at timestamptz not null
    );
    create index on sign_ins (user_id);

    create table consent_changes (
      id bigint generated always as identity primary key,
      user_id uuid not null references users on delete cascade,
      purpose text not null,
      granted boolean not null,
      changed_at timestamptz not null
    );
    create index on consent_changes (user_id);

    create table idempotent_answers (
      user_id uuid not null references users on delete cascade,
      key text not null,
      answer bytea not null,
      created_at timestamptz not null,
      primary key (user_id, key)
    );
    create index on idempotent_answers (created_at);

    create table audit_entries (
      id bigint generated always as identity primary key,
      user_id uuid not null references users on delete cascade,
      staff_id uuid not null,
      action text not null,
      target_id uuid,
      at timestamptz not null
    );
    create index on audit_entries (user_id, id);

    create table deleted_users (
      id uuid primary key,
      deleted_at timestamptz not null,
      files_removed boolean not null
    );
    create index on deleted_users (id) where not files_removed;
  `.execute(db);
}
