import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useToggle } from '../../api/contributions';
import AppText from '../../components/AppText';
import Icon from '../../components/Icon';
import Row from '../../components/Row';
import Touchable from '../../components/Touchable';
import { playSelectionHaptic } from '../../services/haptics';
import { useProfile } from '../../stores/authStore';
import { MIN_TOUCH_SIZE, spacing } from '../../theme/metrics';
import { formatCount } from '../../utils/numbers';

/** `icon` is filled and takes `activeColor` while `isActive`. */
export function CountButton({ icon, label, count, isActive, activeColor = 'primaryForeground', onPress }) {
  const color = isActive ? activeColor : 'foregroundSecondary';
  const Container = onPress ? Touchable : View;
  return (
    <Container
      accessible
      role={onPress ? 'button' : 'img'}
      aria-label={count === undefined ? label : `${label}, ${formatCount(count)}`}
      onPress={onPress}
      style={styles.button}
    >
      <Icon name={isActive ? icon : `${icon}-outline`} size={20} color={color} />
      {count > 0 && (
        <AppText isTabular color={color} style={styles.count}>
          {formatCount(count)}
        </AppText>
      )}
    </Container>
  );
}

/** A `CountButton` for `useToggle`. */
export function ToggleButton({ type, id, toggleName, isActive, disabled, ...buttonProps }) {
  const { t } = useTranslation('community');
  const setValue = useToggle(type, id, toggleName);

  function toggleValue() {
    playSelectionHaptic();
    setValue(!isActive);
  }

  return (
    <CountButton
      label={t(`toggles.${toggleName}.${disabled ? 'count' : isActive ? 'remove' : 'add'}`)}
      isActive={isActive}
      onPress={disabled ? undefined : toggleValue}
      {...buttonProps}
    />
  );
}

export function UpvoteButton({ type, contribution }) {
  const isOwn = useProfile().id === contribution.author.id;
  if (isOwn && contribution.upvotes === 0) return null;
  return (
    <ToggleButton
      type={type}
      id={contribution.id}
      toggleName="upvote"
      icon="arrow-up-circle"
      count={contribution.upvotes}
      isActive={contribution.isUpvoted}
      disabled={isOwn}
    />
  );
}

/** The last row of a card. Its margins align the icons, not their touch areas, with the card's padding. */
export default function ActionBar({ children, trailing }) {
  return (
    <Row gap={0} style={styles.bar}>
      <Row wraps gap={0} style={styles.leading}>
        {children}
      </Row>
      {trailing}
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: { marginHorizontal: -spacing.md, marginTop: -spacing.sm, marginBottom: -spacing.md },
  leading: { flex: 1 },
  button: {
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: spacing.md,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
  },
  count: { fontSize: 14 },
});
