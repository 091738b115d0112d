import { type ApiError, isApiError } from '@/services/apiError';

type Failure = Partial<ApiError> & Pick<ApiError, 'message'>;

/** A request's failure as it is. Anything else is a fault, whose own message would mean nothing to a user. */
export function failureOf(error: unknown): Failure {
  return isApiError(error) ? error : { message: 'Something went wrong. Try again.' };
}
