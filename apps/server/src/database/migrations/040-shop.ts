import { sql, type Kysely } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    create table wallets (
      user_id uuid primary key references users on delete cascade,
      referral_code text not null unique,
      credits_cents integer not null default 0 check (credits_cents >= 0),
      referred_by uuid references users on delete set null,
      referral_closed boolean not null default false
    );
    create index on wallets (referred_by) where referred_by is not null;

    create table memberships (
      id uuid primary key,
      user_id uuid not null references users on delete cascade,
      starts_on date not null,
      ends_on date not null,
      tests_remaining integer not null check (tests_remaining >= 0),
      source text not null check (source in ('purchase', 'gift'))
    );
    create index on memberships (user_id);

    create table orders (
      id uuid primary key,
      user_id uuid not null references users on delete cascade,
      position bigint generated always as identity unique,
      status text not null check (status in
        ('awaiting_payment', 'paid', 'scheduled', 'drawn', 'resulted', 'cancelled', 'refunded')),
      content bytea not null,
      total_cents integer not null check (total_cents >= 0),
      credits_used_cents integer not null,
      payment_ref text,
      starts_membership boolean not null,
      membership_id uuid references memberships on delete set null,
      test_id uuid references tests on delete set null,
      created_at timestamptz not null,
      changed_at timestamptz not null
    );
    create index on orders (user_id, position);
    create index on orders (status, changed_at);
    create index on orders (test_id) where test_id is not null;
    create index on orders (membership_id) where membership_id is not null;

    -- These two name no member, so that a payment or a gift stays spent after an account is deleted.
    create table spent_payments (fingerprint text primary key);
    create table gift_codes (
      id uuid primary key default gen_random_uuid(),
      fingerprint text not null unique,
      position bigint generated always as identity unique,
      ending text not null,
      product_id uuid not null references products,
      expires_on date not null,
      redeemed boolean not null default false
    );

    create table locations (
      id uuid primary key default gen_random_uuid(),
      name text not null,
      address text not null,
      postcode text not null,
      town text not null,
      lat double precision not null,
      lng double precision not null,
      time_zone text not null,
      hours text not null,
      seats integer not null,
      open boolean not null,
      sample boolean not null default false,
      unique (name, postcode)
    );

    create table appointments (
      id uuid primary key,
      user_id uuid not null references users on delete cascade,
      order_id uuid not null references orders on delete cascade,
      location_id uuid not null references locations,
      starts_at timestamptz not null,
      seat integer not null,
      status text not null check (status in ('booked', 'completed', 'missed', 'cancelled'))
    );
    create unique index on appointments (location_id, starts_at, seat) where status <> 'cancelled';
    create index on appointments (order_id);
    create index on appointments (user_id);
  `.execute(db);
}
