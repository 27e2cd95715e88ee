/** An error whose message is written for the user and is shown as it is. */
export class UserError extends Error {
  name = 'UserError';
}

const STORAGE_FULL_PATTERN = /disk is full|SQLITE_FULL|ENOSPC|no space left|(enough|out of) space/i;
// What SQLite reports when a full disk keeps it from creating a file or its shared-memory index.
const STORAGE_FAILURE_PATTERN = /disk I\/O error|unable to open database file/;

/** Returns whether `error` comes from the phone's storage, and not from the stored data. */
export function isStorageError({ message }) {
  return STORAGE_FULL_PATTERN.test(message) || STORAGE_FAILURE_PATTERN.test(message);
}

/** Returns the user's explanation of `error`: its cause where that is known, else `fallback`. */
export function describeError(error, fallback = 'Something went wrong. Please try again.') {
  if (error instanceof UserError) return error.message;
  if (STORAGE_FULL_PATTERN.test(error?.message)) {
    return 'This phone is out of storage. Free up some space, then try again.';
  }
  if (STORAGE_FAILURE_PATTERN.test(error?.message)) {
    return 'This phone’s storage couldn’t be used, and may be full. Free up some space, then try again.';
  }
  return fallback;
}
