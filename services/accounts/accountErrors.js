import { describeError } from '../../domain/errors';
import { getErrorCode, isOfflineError } from '../api/errors';

export const INVALID_EMAIL_MESSAGE = 'Enter your email address, like name@example.com.';

const MESSAGES = {
  invalid_request: INVALID_EMAIL_MESSAGE,
  email_refused: 'That address can’t receive email. Check it for typos.',
  mail_unavailable: 'We can’t send email right now. Try again in a few minutes.',
  code_incorrect: 'That code isn’t right. Check the newest email and try again.',
  code_expired: 'That code has expired. Send a new one.',
  code_exhausted: 'Too many wrong tries for that code. Send a new one.',
  invalid_token: 'Sign in again first.',
};

function formatRetryDelay(seconds) {
  const minutes = Math.ceil(seconds / 60);
  if (minutes > 90) return `${Math.ceil(minutes / 60)} hours`;
  return minutes > 1 ? `${minutes} minutes` : 'a minute';
}

/** Returns the user's explanation of a failed sign-in or account deletion. */
export function describeAccountError(error) {
  const code = getErrorCode(error);
  if (code === 'rate_limited') {
    const delay = formatRetryDelay(Number(error.response.headers['retry-after']));
    return `Too many tries. Try again in ${delay}.`;
  }
  if (isOfflineError(error)) return 'No connection. Try again when you have signal.';
  if (error.response) return MESSAGES[code] ?? 'The server isn’t answering. Try again soon.';
  return describeError(error);
}
