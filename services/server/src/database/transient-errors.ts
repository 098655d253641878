import pg from "pg";

/** SQLSTATEs: connection, deadlock, resources, shutdown, lock timeout, idle timeout, read-only after a failover. */
const transientSqlState = /^(08|40|53|57|55P03|25P03|25006)/;
const socketErrorCode = /^(ECONN\w+|E(HOST|NET)UNREACH|ETIMEDOUT|EPIPE|ENOTFOUND|EAI_AGAIN)$/;
/** The connection errors that pg creates itself have no code. */
const driverErrorMessage = /^Connection terminated|^timeout e|^Query read timeout|is not queryable$/;

/** True if `error` means that PostgreSQL is down or busy, so that the same request can succeed later. */
export function isTransientError(error: unknown): boolean {
  if (!(error instanceof Error)) return false;
  const { code = "", syscall, message, cause } = error as NodeJS.ErrnoException;
  if (cause) return isTransientError(cause);
  if (error instanceof pg.DatabaseError) return transientSqlState.test(code);
  return syscall === "connect" || socketErrorCode.test(code) || driverErrorMessage.test(message);
}
