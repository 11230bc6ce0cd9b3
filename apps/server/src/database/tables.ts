import type { Generated, Kysely } from 'kysely';

import type { Consents, Profile, Role } from '@vena/core/account';

import type { Sealed } from '../sealing';

export interface AccountDetails {
  profile: Profile;
  consents: Consents;
  onboarded: boolean;
}

/** Each subject adds its own by augmenting this interface. Names are snake_case in SQL. */
export interface Tables {
  users: {
    id: string;
    email: string;
    role: Role;
    /** Null where the account has no password, as the sample member has none. */
    passwordHash: string | null;
    wrappedKey: Buffer;
    details: Sealed<AccountDetails>;
    sample: boolean;
    emailVerified: Generated<boolean>;
    appleId: string | null;
    disabled: Generated<boolean>;
    /** Staff only, under the wrapping key. */
    totpSecret: Sealed<string> | null;
    /** The time step of the last code accepted. */
    totpStep: Generated<number>;
    createdAt: Date;
  };
}

export type Database = Kysely<Tables>;

/** The tables whose rows belong to one account. */
export type OwnedTable = {
  [Name in keyof Tables]: Tables[Name] extends { userId: string } ? Name : never;
}[keyof Tables];
