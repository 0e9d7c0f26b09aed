import { StyleSheet, View } from 'react-native';

import { withOpacity } from '../theme/colors';
import { radius, spacing } from '../theme/metrics';
import { useThemedStyles } from '../theme/useColors';
import AppText from './AppText';
import Row from './Row';
import Touchable from './Touchable';

/** `variant` is "plain", "hero", "insight", "prize", or "list" for `ListRow`s between `Divider`s. */
export default function ContentCard({
  variant = 'plain',
  title,
  accessory,
  onPress,
  style,
  children,
  ...viewProps
}) {
  const styles = useThemedStyles(createStyles);
  const Container = onPress ? Touchable : View;
  return (
    <Container onPress={onPress} style={[styles.plain, styles[variant], style]} {...viewProps}>
      {title !== undefined && (
        <Row justify="space-between">
          <AppText variant="section" role="heading" style={styles.title}>
            {title}
          </AppText>
          {accessory}
        </Row>
      )}
      {children}
    </Container>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    plain: {
      padding: spacing.lg,
      gap: spacing.md,
      borderRadius: radius.card,
      borderWidth: 1,
      borderColor: colors.outline,
      backgroundColor: colors.cardBackground,
    },
    hero: { padding: spacing.xl, backgroundColor: colors.heroBackground, borderColor: colors.heroOutline },
    insight: {
      padding: spacing.xl,
      backgroundColor: colors.insightBackground,
      borderColor: colors.insightOutline,
    },
    prize: { backgroundColor: withOpacity(colors.gold, 0.14), borderColor: withOpacity(colors.gold, 0.45) },
    list: { paddingVertical: spacing.xs, gap: 0 },
    title: { flexShrink: 1 },
  });
