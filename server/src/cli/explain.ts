type Failure = NodeJS.ErrnoException & { port?: number };

const unreachable = ({ code = 'no answer' }: Failure): string =>
  `The database cannot be reached (${code}). Check DATABASE_URL, and that PostgreSQL is running.`;

const unwritten = (): string =>
  'The disk refused a write. Check its free space, quota and limit on file size.';

/** Node's, SQLite's and PostgreSQL's error codes. The first match wins. */
const BY_CODE: [RegExp, (failure: Failure) => string][] = [
  [/^(ECONNREFUSED|ECONNRESET|ENOTFOUND|ETIMEDOUT|E(HOST|NET)UNREACH|EAI_AGAIN|57P0\d)$/, unreachable],
  [/^ERR_INVALID_URL$/, () => 'DATABASE_URL cannot be read. Percent-encode any punctuation in its password.'],
  [/^(28...|3D000)$/, ({ message }) => `PostgreSQL refused: ${message}. Check DATABASE_URL.`],
  [/^42501$/, ({ message }) => `PostgreSQL refused: ${message}. Make this user the database's owner.`],
  [/^42P07$/, ({ message }) => `PostgreSQL refused: ${message}. Give hqms a database of its own.`],
  [
    /CERT|^UNABLE_TO_VERIFY_LEAF_SIGNATURE$/,
    ({ code }) =>
      `PostgreSQL's certificate is not trusted (${code}). Check the host name in DATABASE_URL, and name its authority's file there as sslrootcert.`,
  ],
  [/^ENOENT$/, ({ path }) => `${path} does not exist.`],
  [/^EISDIR$/, () => 'That is a folder, and a file is needed.'],
  [/^(EFBIG|SQLITE_IOERR.*)$/, unwritten],
  [/^(ENOSPC|EDQUOT|SQLITE_FULL|53100)$/, () => 'The disk is full.'],
  [
    /^(EACCES|EPERM|EROFS|ENOTDIR|EEXIST)$/,
    ({ path, code }) => `${path} cannot be used (${code}). Check the path and its permissions.`,
  ],
  [
    /^SQLITE_(CANTOPEN|READONLY)/,
    () => 'The data folder cannot be written. Check --data and its permissions.',
  ],
  [/^SQLITE_(NOTADB|CORRUPT)/, () => 'The database file is damaged. Restore a backup into an empty folder.'],
  [/^SQLITE_BUSY/, () => 'Another command is writing to this data. Try again when it has finished.'],
];

/** Failures that have no code of their own. */
const BY_MESSAGE: [RegExp, (failure: Failure) => string][] = [
  [
    /^Could not locate the bindings file/,
    () => 'SQLite was not built. Install again, allowing the install script of better-sqlite3.',
  ],
  // SQLite rolls back by itself when it cannot write, and Kysely's own rollback then hides the cause.
  [/^cannot rollback - no transaction is active/, unwritten],
  [/^Connection terminated|^timeout exceeded when trying to connect/, unreachable],
  [/^The server does not support SSL/, () => 'DATABASE_URL asks for TLS, but PostgreSQL does not offer it.'],
  [/^SASL:.*client password/, () => 'PostgreSQL asks for a password, and DATABASE_URL has none.'],
];

/** A failure in the words of the person who runs the server. */
export function explain(error: unknown): string {
  const failure = error as Failure;
  const { code = '', message, syscall, port } = failure;
  if (code === 'EADDRINUSE') return `Port ${port} is taken. Choose another with --port.`;
  if (syscall === 'listen') return `This machine will not listen there (${code}). Check --host and --port.`;
  const known =
    BY_MESSAGE.find(([words]) => words.test(message)) ?? BY_CODE.find(([codes]) => codes.test(code));
  return known?.[1](failure) ?? message;
}
