/** Holds a directory for each released schema version, with `phone.sql` and `server.sql`. */
export const FIXTURES_DIRECTORY = new URL('fixtures/', import.meta.url);

export const FIXTURE_LOGIN = { email: 'fixture@aboio.test', password: 'senha-de-teste' };
