import { boolean, index, pgEnum, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { timestamptz } from '../database/columns.js';
import { users } from '../users/users.table.js';

export const identityProviderEnum = pgEnum('identity_provider', ['apple', 'google']);

/** Keyed by the provider's subject, which stays the same when the address there changes. */
export const socialIdentities = pgTable(
  'social_identities',
  {
    provider: identityProviderEnum().notNull(),
    subject: text().notNull(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    /** Kept only to be revoked on account deletion, as Apple requires. */
    refreshToken: text(),
  },
  (table) => [primaryKey({ columns: [table.provider, table.subject] }), index().on(table.userId)],
);

/** An identity that the provider has confirmed, waiting for the app to redeem its code. */
export const socialGrants = pgTable(
  'social_grants',
  {
    codeHash: text().primaryKey(),
    /** The app's PKCE challenge (S256). */
    codeChallenge: text().notNull(),
    provider: identityProviderEnum().notNull(),
    subject: text().notNull(),
    email: text(),
    isEmailVouched: boolean().notNull(),
    displayName: text().notNull(),
    refreshToken: text(),
    expiresAt: timestamptz().notNull(),
  },
  (table) => [index().on(table.email)],
);

/** Holds a deleted account's token until the provider has revoked it: job payloads hold only ids. */
export const tokenRevocations = pgTable('token_revocations', {
  id: uuid().primaryKey().defaultRandom(),
  provider: identityProviderEnum().notNull(),
  refreshToken: text().notNull(),
});

export type IdentityProvider = (typeof identityProviderEnum.enumValues)[number];
export type SocialIdentity = typeof socialIdentities.$inferSelect;
export type SocialGrant = typeof socialGrants.$inferSelect;
export type TokenRevocation = typeof tokenRevocations.$inferSelect;
