/** Network errors, and PostgreSQL's codes for a lost connection, exhausted resources, a shutdown and a closed or missing database. */
const OUTAGE_CODE = /^(ECONN|ETIMEDOUT|EPIPE|ENOTFOUND|EAI_AGAIN|E(HOST|NET)UNREACH|08|53|57|55000|3D000)/;
/** The driver gives its own failures no code. */
const OUTAGE_MESSAGE =
  /^(Connection terminated|Query read timeout|timeout exceeded when trying to connect|Client has encountered a connection error)/;

/** Whether the database is away, as opposed to a query being wrong. */
export function isOutage(error: unknown): boolean {
  if (!(error instanceof Error)) return false;
  const { code = '', syscall, message, cause } = error as NodeJS.ErrnoException;
  return syscall === 'connect' || OUTAGE_CODE.test(code) || OUTAGE_MESSAGE.test(message) || isOutage(cause);
}
