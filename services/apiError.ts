import type { RefusalBody } from '@tierwalk/domain';

export interface ApiError extends RefusalBody {
  /** 0 when our server did not answer. */
  status: number;
  retryAfterSeconds?: number;
}

export const UNREACHABLE: ApiError = {
  status: 0,
  code: 'unreachable',
  message: 'The server cannot be reached. Check your connection and try again.',
};

export function isRefusalBody(body: unknown): body is RefusalBody {
  const { code, message }: Partial<RefusalBody> = body ?? {};
  return typeof code === 'string' && typeof message === 'string';
}

export function isApiError(error: unknown): error is ApiError {
  return isRefusalBody(error) && 'status' in error;
}

/** The server said no, and would again. Any other failure is worth another try. */
export function isRefused(error: unknown): error is ApiError {
  return (
    isApiError(error) && error.status >= 400 && error.status < 500 && ![401, 408, 429].includes(error.status)
  );
}

export function endsSession(error: unknown): boolean {
  return isApiError(error) && error.status === 401 && error.code !== 'wrong_password';
}
