import { StyleSheet } from 'react-native';

import { getToneColors, TONE_TOKENS } from '../theme/colors';
import { radius, spacing } from '../theme/metrics';
import { useColors } from '../theme/useColors';
import AppText from './AppText';
import Icon from './Icon';
import Row from './Row';
import useAnnouncement from './useAnnouncement';

const DEFAULT_ICONS = { danger: 'alert-circle', warning: 'warning', success: 'checkmark-circle' };

/** An inline message. `isBanner` makes it a full-width strip. An error is announced when it appears. */
export default function Notice({ message, tone = 'primary', icon, isBanner, trailing }) {
  const { tint } = getToneColors(useColors(), tone);
  useAnnouncement(tone === 'danger' ? message : null);
  return (
    <Row
      role="alert"
      aria-live={isBanner ? 'polite' : undefined}
      style={[isBanner ? styles.banner : styles.notice, { backgroundColor: tint }]}
    >
      <Icon name={icon ?? DEFAULT_ICONS[tone] ?? 'information-circle'} size={18} color={TONE_TOKENS[tone]} />
      <AppText variant="caption" weight={600} color={TONE_TOKENS[tone]} style={styles.message}>
        {message}
      </AppText>
      {trailing}
    </Row>
  );
}

const styles = StyleSheet.create({
  notice: { padding: spacing.md, borderRadius: radius.control },
  banner: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
  message: { flex: 1 },
});
