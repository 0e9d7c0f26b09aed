export default {
  incorrect_code: ({ remainingAttemptCount }) =>
    `That code is not right. Tries left: ${remainingAttemptCount}.`,
  expired_code: 'That code has expired. Get a new one.',
  code_attempts_exhausted: ({ retryAfterSec }) =>
    `Too many wrong codes. Try again in ${Math.ceil(retryAfterSec / 60)} min.`,
  code_delivery_failed: 'We could not send the code. Please try again.',
  last_admin: 'Make someone else an admin first: the console needs at least one.',
  student_account: 'That address belongs to a student. Use a separate address for staff.',
};
