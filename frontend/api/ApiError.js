/** A failed request. `status` is 0 when no response arrived, and then its outcome is unknown. */
export class ApiError extends Error {
  constructor({ code, message, details = {} }, status) {
    super(message);
    this.name = 'ApiError';
    this.code = code;
    this.details = details;
    this.status = status;
  }

  /** Whether repeating the same request can succeed. */
  get isTransient() {
    return this.status === 0 || this.status >= 500;
  }
}

export function convertAxiosError({ response, message }) {
  if (!response) return new ApiError({ code: 'network_unreachable', message }, 0);
  return new ApiError(response.data?.code ? response.data : { code: 'unexpected', message }, response.status);
}

export function shouldRetryQuery(failureCount, error) {
  return failureCount < 2 && error.isTransient === true;
}
