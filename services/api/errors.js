import { isAxiosError } from 'axios';

/** A 2xx reply that the API did not write, such as a captive portal's page. */
class UnexpectedReplyError extends Error {
  name = 'UnexpectedReplyError';
}

/** Throws an UnexpectedReplyError that names the request unless `isExpected`. */
export function assertExpectedReply(response, isExpected) {
  if (!isExpected) throw new UnexpectedReplyError(`Unexpected reply to ${response.config.url}`);
}

/** Throws an UnexpectedReplyError unless the JSON body of `response` has the field `name`. */
export function assertReplyField(response, name) {
  if (response.data?.[name]) return;
  throw new UnexpectedReplyError(`The reply to ${response.config.url} has no ${name}`);
}

/** Returns the API's own error code, or undefined if `error` did not come from the API. */
export function getErrorCode(error) {
  return error.response?.data?.code;
}

/** Returns whether the request reached neither the API nor a failing proxy in front of it. */
export function isOfflineError(error) {
  if (error instanceof UnexpectedReplyError) return true;
  return isAxiosError(error) && !getErrorCode(error) && !(error.response?.status >= 500);
}
