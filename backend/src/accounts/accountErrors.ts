import { ApiError } from '@aboio/domain/errors';

/** The phone deletes all of the user's data on this error, so only a stored deletion produces it. */
export function createAccountDeletedError(): ApiError {
  return new ApiError(410, { code: 'account_deleted', message: 'The account was deleted' });
}

export function createCredentialsError(): ApiError {
  return new ApiError(401, {
    code: 'invalid_credentials',
    message: 'email and password do not match an account',
  });
}
