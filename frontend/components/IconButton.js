import { StyleSheet } from 'react-native';

import { MIN_TOUCH_SIZE } from '../theme/metrics';
import Icon from './Icon';
import Touchable from './Touchable';

/** `label` is what a screen reader announces. */
export default function IconButton({ icon, label, color, size = 22, style, children, ...pressableProps }) {
  return (
    <Touchable aria-label={label} style={[styles.button, style]} {...pressableProps}>
      <Icon name={icon} size={size} color={color} />
      {children}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { width: MIN_TOUCH_SIZE, height: MIN_TOUCH_SIZE, alignItems: 'center', justifyContent: 'center' },
});
