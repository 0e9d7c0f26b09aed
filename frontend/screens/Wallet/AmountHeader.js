import { StyleSheet, View } from 'react-native';

import AppText from '../../components/AppText';
import IconTile from '../../components/IconTile';
import { spacing } from '../../theme/metrics';

export default function AmountHeader({ icon, tone, amount, color, children }) {
  return (
    <View accessible style={styles.header}>
      <IconTile icon={icon} tone={tone} size={56} />
      <AppText variant="display" color={color} isTabular numberOfLines={1} adjustsFontSizeToFit>
        {amount}
      </AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { paddingVertical: spacing.md, alignItems: 'center', gap: spacing.sm },
});
