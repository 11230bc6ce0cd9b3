import { sql, type Kysely } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    -- No reference to tests: a letter outlives the test that it was about.
    create table doctor_cases (
      test_id uuid primary key,
      user_id uuid not null references users on delete cascade,
      summary bytea not null,
      draft bytea,
      thread bytea,
      name_keys text[] not null,
      priority smallint not null,
      claimed_by uuid references users on delete set null,
      claimed_until timestamptz,
      review_at timestamptz(3),
      replied_at timestamptz(3),
      unread_at timestamptz(3),
      retest_at timestamptz(3),
      remind_at timestamptz
    );
    create index on doctor_cases (user_id);
    create index on doctor_cases (claimed_by) where claimed_by is not null;
    create index on doctor_cases (priority, review_at, test_id) where review_at is not null;
    create index on doctor_cases (priority, replied_at, test_id) where replied_at is not null;
    create index on doctor_cases (priority, unread_at, test_id) where unread_at is not null;
    create index on doctor_cases (priority, retest_at, test_id) where retest_at is not null;
    create index on doctor_cases (remind_at) where remind_at is not null;

    create table flagged_marker_lists (
      id bigint generated always as identity primary key,
      markers text[] not null,
      doctor_id uuid not null,
      saved_at timestamptz not null
    );

    create index on tests (resulted_at, id) where source = 'lab';
    create index on users (role) where role <> 'member';
  `.execute(db);
}
