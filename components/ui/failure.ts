/** What the kit reads from a failed request. */
interface Failure {
  code?: string;
  message: string;
  fields?: Record<string, string>;
}

function isFailure(error: unknown): error is Failure {
  return (
    typeof error === 'object' && error !== null && 'status' in error && 'code' in error && 'message' in error
  );
}

/** A request's failure as it is. Anything else is a fault, whose own message would mean nothing to a user. */
export function failureOf(error: unknown): Failure {
  return isFailure(error) ? error : { message: 'Something went wrong. Try again.' };
}
