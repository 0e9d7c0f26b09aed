import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import AppText from '../../components/AppText';
import { useServerTime } from '../../services/serverClock';
import { formatCountdown } from '../../utils/numbers';

const HOUR_MS = 3_600_000;
const DAY_MS = 24 * HOUR_MS;

/** Counts down to the start of `test`, and then to its end. */
export default function TestCountdown({
  test,
  variant = 'headline',
  labelColor = 'foregroundSecondary',
  align,
}) {
  const { t } = useTranslation('tests');
  const nowMs = useServerTime();
  const hasStarted = nowMs >= Date.parse(test.startAt);
  const remainingMs = Date.parse(hasStarted ? test.endAt : test.startAt) - nowMs;
  const days = Math.floor(remainingMs / DAY_MS);
  const hours = Math.floor((remainingMs % DAY_MS) / HOUR_MS);
  return (
    <View accessible role="timer">
      <AppText variant="label" color={labelColor} align={align}>
        {t(hasStarted ? 'countdown.endsIn' : 'countdown.startsIn')}
      </AppText>
      <AppText variant={variant} weight={800} align={align} isTabular>
        {days > 0
          ? t(hours > 0 ? 'countdown.daysAndHours' : 'countdown.days', { count: days, hours })
          : formatCountdown(remainingMs)}
      </AppText>
    </View>
  );
}
