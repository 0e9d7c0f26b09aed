import { StyleSheet, View } from 'react-native';

import { getToneColors, TONE_TOKENS } from '../theme/colors';
import { useColors } from '../theme/useColors';
import Icon from './Icon';

export default function IconTile({ icon, tone = 'primary', size = 40 }) {
  const { tint } = getToneColors(useColors(), tone);
  return (
    <View
      style={[styles.tile, { width: size, height: size, borderRadius: size * 0.3, backgroundColor: tint }]}
    >
      <Icon name={icon} size={size / 2} color={TONE_TOKENS[tone]} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});
