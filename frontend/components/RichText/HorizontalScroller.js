import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { spacing } from '../../theme/metrics';
import AppText from '../AppText';

/** For content wider than `width`. iOS hides an idle scroll bar, so a caption says that there is more. */
export default function HorizontalScroller({ width, children }) {
  const { t } = useTranslation('richText');
  return (
    <View style={[styles.container, { width }]}>
      <ScrollView horizontal persistentScrollbar contentContainerStyle={styles.content}>
        {children}
      </ScrollView>
      <AppText variant="small" color="primaryForeground" align="right">
        {t('scrollHint')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { maxWidth: '100%' },
  content: { paddingBottom: spacing.sm },
});
