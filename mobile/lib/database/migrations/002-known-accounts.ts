/** The accounts that have rows on this device. */
export const KNOWN_ACCOUNTS_MIGRATION = `
  CREATE TABLE knownAccounts (ownerId TEXT PRIMARY KEY, email TEXT NOT NULL UNIQUE);
  INSERT INTO knownAccounts SELECT accountId, userJson ->> 'email' FROM activeAccount WHERE userJson IS NOT NULL;`;
