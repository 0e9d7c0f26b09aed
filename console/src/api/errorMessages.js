const FEATURE_MESSAGES = import.meta.glob('../features/*/errors.js', { eager: true, import: 'default' });

/** Error code -> text, or a function of the error's `details`. Each feature adds its own in errors.js. */
const MESSAGES = Object.assign(
  {
    network_unreachable: 'Cannot reach the server. Check your connection and try again.',
    internal_error: 'The server failed on this request. Try again, and tell an admin if it repeats.',
    service_unavailable: 'The server is busy. Try again in a moment.',
    unexpected: 'Something went wrong. Please try again.',
    invalid_request: 'The server did not accept one of these values. Check them and try again.',
    invalid_image: 'That file is not a picture. Choose a PNG, JPEG, WebP or GIF.',
    image_too_large: ({ maxMegabytes, maxMegapixels }) =>
      `A picture may be up to ${maxMegabytes} MB and ${maxMegapixels} megapixels.`,
    not_found: 'This no longer exists.',
    unauthenticated: 'Please sign in again.',
    role_required: 'Your role does not allow this.',
    request_too_large: 'That is too large to send.',
    rate_limit_exceeded: ({ retryAfterSec }) => `Too many tries. Wait ${Math.ceil(retryAfterSec / 60)} min.`,
  },
  ...Object.values(FEATURE_MESSAGES),
);

export function getErrorMessage(error) {
  const message = MESSAGES[error.code] ?? error.message;
  return typeof message === 'function' ? message(error.details) : message;
}
