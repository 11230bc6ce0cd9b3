import { sql, type Kysely } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    create table usage_counts (day date, route text, count integer not null, primary key (day, route));
  `.execute(db);
}
