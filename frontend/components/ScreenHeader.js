import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../theme/metrics';
import AppText from './AppText';
import IconButton from './IconButton';
import Row from './Row';

/** The header of a stack screen. `children` replaces the title. */
export function StackHeader({ title, actions, children }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Row gap={0} style={styles.stackHeader}>
      <IconButton
        icon="chevron-back"
        size={24}
        label={t('actions.back')}
        onPress={() => navigation.goBack()}
      />
      <View style={styles.title}>
        {children ?? (
          <AppText variant="section" role="heading" numberOfLines={1}>
            {title}
          </AppText>
        )}
      </View>
      {actions}
    </Row>
  );
}

/** The large header of a tab's first screen. */
export function TabHeader({ title, eyebrow, actions }) {
  return (
    <Row gap={spacing.xs} style={styles.tabHeader}>
      <View style={styles.title}>
        {eyebrow ? (
          <AppText variant="caption" color="foregroundSecondary" numberOfLines={1}>
            {eyebrow}
          </AppText>
        ) : null}
        <AppText variant="title" role="heading" numberOfLines={1} adjustsFontSizeToFit>
          {title}
        </AppText>
      </View>
      {actions}
    </Row>
  );
}

const styles = StyleSheet.create({
  stackHeader: { minHeight: 56, paddingHorizontal: spacing.xs },
  tabHeader: {
    minHeight: 68,
    paddingVertical: spacing.sm,
    paddingLeft: spacing.lg,
    paddingRight: spacing.sm,
  },
  title: { flex: 1 },
});
