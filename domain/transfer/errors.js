import { UserError } from '../errors';

/** A file that cannot be imported or restored. `message` names the cause in the user's words. */
export class InvalidFileError extends UserError {
  name = 'InvalidFileError';
}
