import i18n from '../../locales/i18n';

/** Returns one line for a message or an outbox entry, as a list row or an alert shows it. */
export default function summarizeMessage({ isHidden, text, postId }) {
  if (isHidden) return i18n.t('chat:message.removed');
  return text?.replace(/\s+/g, ' ') ?? i18n.t(postId ? 'chat:message.sharedPost' : 'chat:message.photo');
}
