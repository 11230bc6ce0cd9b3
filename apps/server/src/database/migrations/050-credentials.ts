import { sql, type Kysely } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    alter table users
      add email_verified boolean not null default false,
      add apple_id text unique,
      add disabled boolean not null default false,
      add totp_secret bytea,
      add totp_step integer not null default 0;

    create table email_codes (
      user_id uuid not null references users on delete cascade,
      purpose text not null check (purpose in ('verify', 'reset')),
      code bytea not null,
      tries integer not null,
      sent_at timestamptz not null,
      primary key (user_id, purpose)
    );

    -- Keyed by a hash of the address that was tried, whether or not it has an account.
    create table guesses (key text primary key, count integer not null, last_at timestamptz not null);
    create table spent_nonces (nonce text primary key, expires_at timestamptz not null);
  `.execute(db);
}
