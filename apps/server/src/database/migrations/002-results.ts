import { sql, type Kysely } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    create table uploads (
      id uuid primary key,
      user_id uuid not null references users on delete cascade,
      details bytea not null,
      fingerprint text not null,
      expires_at timestamptz,
      removed boolean not null,
      created_at timestamptz not null
    );
    create index on uploads (user_id, fingerprint);
    create index on uploads (expires_at) where expires_at is not null;

    create table tests (
      id uuid primary key,
      user_id uuid not null references users on delete cascade,
      position bigint generated always as identity,
      source text not null check (source in ('lab', 'upload')),
      status text not null check (status in ('pending', 'resulted', 'in_review', 'reviewed')),
      drawn_at date not null,
      file_id uuid references uploads on delete set null,
      content bytea not null,
      resulted_at timestamptz not null
    );
    create index on tests (user_id, drawn_at, position);
    create index on tests (file_id) where file_id is not null;

    create table body_views (
      user_id uuid not null references users on delete cascade,
      key text not null,
      content bytea not null,
      primary key (user_id, key)
    );

    create table wearable_months (
      user_id uuid not null references users on delete cascade,
      month text not null,
      days bytea not null,
      primary key (user_id, month)
    );

    create table habits (
      user_id uuid not null references users on delete cascade,
      id uuid not null,
      content bytea not null,
      primary key (user_id, id)
    );

    create table products (
      id uuid primary key,
      position integer generated always as identity,
      kind text not null check (kind in ('membership', 'single', 'addon')),
      name text not null,
      description text not null,
      price_cents integer not null check (price_cents >= 0),
      currency text not null,
      marker_codes text[] not null,
      on_sale boolean not null default true
    );
  `.execute(db);
}
