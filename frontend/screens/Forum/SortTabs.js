import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import AppText from '../../components/AppText';
import Row from '../../components/Row';
import Touchable from '../../components/Touchable';
import { MIN_TOUCH_SIZE, spacing } from '../../theme/metrics';
import { useThemedStyles } from '../../theme/useColors';

const SORTS = ['newest', 'top', 'unanswered'];

export default function SortTabs({ value, onChange }) {
  const { t } = useTranslation('forum');
  const styles = useThemedStyles(createStyles);
  return (
    <Row role="tablist" gap={0} align="stretch" style={styles.tabs}>
      {SORTS.map((sort) => (
        <Touchable
          key={sort}
          role="tab"
          aria-selected={sort === value}
          onPress={() => onChange(sort)}
          style={[styles.tab, sort === value && styles.selectedTab]}
        >
          <AppText
            variant="caption"
            weight={600}
            color={sort === value ? 'foreground' : 'foregroundTertiary'}
          >
            {t(`sorts.${sort}`)}
          </AppText>
        </Touchable>
      ))}
    </Row>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    tabs: { marginTop: -spacing.sm, borderBottomWidth: 1, borderBottomColor: colors.outline },
    tab: {
      flexShrink: 1,
      minHeight: MIN_TOUCH_SIZE,
      paddingHorizontal: spacing.md,
      justifyContent: 'center',
      borderBottomWidth: 2,
      borderBottomColor: 'transparent',
    },
    selectedTab: { borderBottomColor: colors.primary },
  });
