import { StyleSheet, View } from 'react-native';

import { spacing } from '../theme/metrics';
import ActionButton from './ActionButton';
import AppText from './AppText';
import IconTile from './IconTile';
import ScoreDistribution, { buildMotifCounts } from './ScoreDistribution';

const MOTIF_COUNTS = buildMotifCounts(20);

export default function EmptyPlaceholder({ icon, tone = 'primary', title, message, actionLabel, onAction }) {
  return (
    <View style={styles.placeholder}>
      <View style={styles.illustration}>
        <View style={styles.motif}>
          <ScoreDistribution counts={MOTIF_COUNTS} height={64} />
        </View>
        <View style={styles.tile}>
          <IconTile icon={icon} tone={tone} size={52} />
        </View>
      </View>
      <AppText variant="section" align="center">
        {title}
      </AppText>
      {message ? (
        <AppText color="foregroundSecondary" align="center">
          {message}
        </AppText>
      ) : null}
      {onAction && <ActionButton label={actionLabel} onPress={onAction} isCompact style={styles.action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  placeholder: {
    flexGrow: 1,
    paddingHorizontal: spacing.xxl,
    paddingVertical: 40,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
  },
  illustration: { width: 180, paddingTop: spacing.lg, marginBottom: spacing.md },
  motif: { opacity: 0.45 },
  tile: { position: 'absolute', top: 0, right: 0 },
  action: { marginTop: spacing.md, minWidth: 140 },
});
