const PHONE_PATTERN = /^(?:\+91|0091|91)?0?([6-9][0-9]{9})$/;
const EMAIL_PATTERN = /^[A-Za-z0-9._%+'-]+@[A-Za-z0-9-]+(\.[A-Za-z0-9-]+)+$/;

/** Returns the address as the server will store it, or null when it is invalid. */
export function normalizeAddress(channel, text) {
  if (channel === 'email') return EMAIL_PATTERN.test(text.trim()) ? text.trim().toLowerCase() : null;
  const match = PHONE_PATTERN.exec(text.replace(/[\s().-]/g, ''));
  return match && `+91${match[1]}`;
}

/** "+919876543210" -> "+91 98765 43210". An e-mail address is returned unchanged. */
export function formatAddress(address) {
  return address.replace(/^\+91([0-9]{5})([0-9]{5})$/, '+91 $1 $2');
}
