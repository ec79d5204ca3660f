const UNREACHABLE = ['ECONNREFUSED', 'ENOTFOUND', 'ETIMEDOUT', 'EHOSTUNREACH', 'EAI_AGAIN'];
const UNWRITABLE = ['EACCES', 'EPERM', 'EROFS', 'ENOTDIR', 'EEXIST'];

/** A failure in the words of the person who runs the server. */
export function explain(error: unknown): string {
  const { code = '', message, path, syscall, port } = error as NodeJS.ErrnoException & { port?: number };
  if (code === 'EADDRINUSE') return `Port ${port} is taken. Choose another with --port.`;
  if (syscall === 'listen') return `This machine will not listen there (${code}). Check --host and --port.`;
  if (UNREACHABLE.includes(code)) return `The database cannot be reached (${code}). Check DATABASE_URL.`;
  if (code === 'ENOENT') return `${path} does not exist.`;
  if (code === 'ENOSPC' || code === 'SQLITE_FULL') return 'The disk is full.';
  if (UNWRITABLE.includes(code))
    return `${path} cannot be used (${code}). Check the path and its permissions.`;
  if (/^SQLITE_(CANTOPEN|READONLY)/.test(code))
    return 'The data folder cannot be written. Check --data and its permissions.';
  return message;
}
