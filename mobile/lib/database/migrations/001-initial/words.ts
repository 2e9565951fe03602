export const WORDS_SCHEMA = `
  CREATE TABLE wordAddresses (
    coordinates TEXT NOT NULL UNIQUE,
    lat REAL NOT NULL,
    lon REAL NOT NULL,
    threeWords TEXT NOT NULL
  );`;
