import AppText from './AppText';
import useAnnouncement from './useAnnouncement';

/** The validation error below a field. Renders nothing without a `message`. */
export default function FieldError({ message }) {
  useAnnouncement(message);
  if (!message) return null;
  return (
    <AppText variant="caption" color="danger" role="alert">
      {message}
    </AppText>
  );
}
