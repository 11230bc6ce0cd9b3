import { createHmac } from 'node:crypto';

import {
  sql,
  type DeleteQueryBuilder,
  type DeleteResult,
  type Insertable,
  type InsertQueryBuilder,
  type InsertResult,
  type Selectable,
  type SelectQueryBuilder,
  type UpdateQueryBuilder,
  type UpdateResult,
} from 'kysely';

import type { Consents, Profile, Role } from '@vena/core/account';
import { dayIn, type Day } from '@vena/core/dates';

import type { AccountDetails, Database, OwnedTable, Tables } from '../database';
import { deriveKey, openBytes, openValue, sealBytes, sealValue, type Sealed } from '../sealing';
import type { Services } from '../services';
import type { MemberEvents } from './events';

export type UserRow = Pick<
  Selectable<Tables['users']>,
  'id' | 'email' | 'role' | 'sample' | 'wrappedKey' | 'details'
>;
export type OwnRow<Name extends OwnedTable> = Omit<Insertable<Tables[Name]>, 'userId'>;
export type Task = () => void | Promise<void>;

/** Where a scope's queries run: the pool, or one transaction. */
export interface Unit {
  db: Database;
  /** Null outside a transaction. */
  afterCommit: Task[] | null;
}

/** Data access bound to one account: its queries see only that account's rows, under its key. */
export class Scope {
  readonly id: string;
  readonly email: string;
  readonly role: Role;
  readonly sample: boolean;
  readonly now: Date;
  readonly #key: Buffer;
  #details: AccountDetails;

  constructor(
    readonly services: Services,
    readonly unit: Unit,
    user: UserRow
  ) {
    this.id = user.id;
    this.email = user.email;
    this.role = user.role;
    this.sample = user.sample;
    this.now = services.clock();
    this.#key = openBytes(services.keys.wrapping, user.wrappedKey);
    this.#details = this.open(user.details);
  }

  get profile(): Profile {
    return this.#details.profile;
  }

  get consents(): Consents {
    return this.#details.consents;
  }

  get onboarded(): boolean {
    return this.#details.onboarded;
  }

  /** In the account's time zone. */
  get today(): Day {
    return dayIn(this.profile.timeZone, this.now);
  }

  /** Everyone's rows, in this scope's transaction: for catalogues and staff queues. */
  get unrestricted(): Database {
    return this.unit.db;
  }

  async saveDetails(changes: Partial<AccountDetails>): Promise<void> {
    this.#details = { ...this.#details, ...changes };
    await this.unit.db
      .updateTable('users')
      .set({ details: this.seal(this.#details) })
      .where('id', '=', this.id)
      .execute();
  }

  // Kysely cannot resolve a table name that is still generic, hence the casts in these four.
  selectFrom<Name extends OwnedTable>(table: Name): SelectQueryBuilder<Tables, Name, object> {
    return this.unit.db.selectFrom(table as 'signIns').where(this.#owns(table)) as never;
  }

  insertInto<Name extends OwnedTable>(
    table: Name,
    rows: OwnRow<Name> | OwnRow<Name>[]
  ): InsertQueryBuilder<Tables, Name, InsertResult> {
    const owned = (Array.isArray(rows) ? rows : [rows]).map(row => ({ ...row, userId: this.id }));
    return this.unit.db.insertInto(table).values(owned as never);
  }

  updateTable<Name extends OwnedTable>(
    table: Name
  ): UpdateQueryBuilder<Tables, Name, Name, UpdateResult> {
    return this.unit.db.updateTable(table as 'signIns').where(this.#owns(table)) as never;
  }

  deleteFrom<Name extends OwnedTable>(table: Name): DeleteQueryBuilder<Tables, Name, DeleteResult> {
    return this.unit.db.deleteFrom(table as 'signIns').where(this.#owns(table));
  }

  #owns(table: OwnedTable) {
    return sql<boolean>`${sql.ref(`${table}.userId`)} = ${this.id}`;
  }

  seal<Value>(value: Value): Sealed<Value> {
    return sealValue(this.#key, value);
  }

  open<Value>(sealed: Sealed<Value>): Value {
    return openValue(this.#key, sealed);
  }

  sealBytes(plain: Uint8Array): Buffer {
    return sealBytes(this.#key, plain);
  }

  openBytes(sealed: Buffer): Buffer {
    return openBytes(this.#key, sealed);
  }

  /** A lookup key that hides its text, for finding a row by a marker code or a day. */
  blind(text: string | Uint8Array): string {
    return createHmac('sha256', deriveKey(this.#key, 'lookup'))
      .update(text)
      .digest('base64url')
      .slice(0, 22);
  }

  async emit<Name extends keyof MemberEvents>(
    name: Name,
    event: MemberEvents[Name]
  ): Promise<void> {
    for (const { on } of this.services.subjects) await on?.[name]?.(this, event);
  }

  /** For what must not happen if the write is rolled back, such as a push or removing a file. */
  afterCommit(task: Task): void {
    if (!this.unit.afterCommit) throw new Error('afterCommit needs a transaction');
    this.unit.afterCommit.push(task);
  }
}
