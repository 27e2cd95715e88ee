/** An error whose message is written for the user and is shown as it is. */
export class UserError extends Error {
  name = 'UserError';
}

const STORAGE_FULL_PATTERN = /disk is full|SQLITE_FULL|ENOSPC|no space left|enough space/i;

/** Returns the user's explanation of `error`: its cause where that is known, else `fallback`. */
export function describeError(error, fallback = 'Something went wrong. Please try again.') {
  if (error instanceof UserError) return error.message;
  if (STORAGE_FULL_PATTERN.test(error?.message)) {
    return 'This phone is out of storage. Free up some space, then try again.';
  }
  return fallback;
}
