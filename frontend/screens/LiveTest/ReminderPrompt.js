import { useTranslation } from 'react-i18next';
import { Linking, StyleSheet } from 'react-native';

import ActionButton from '../../components/ActionButton';
import ContentCard from '../../components/ContentCard';
import ListRow from '../../components/ListRow';
import { isExactAlarmOptIn, openExactAlarmSettings } from '../../services/exactAlarms';
import { useServices } from '../../services/ServicesContext';
import { listUpcomingReminders, useAreRemindersMuted, useNotificationPermission } from './reminders';

const APPEARANCE_BY_STATE = {
  undetermined: { icon: 'notifications-outline', tone: 'primary' },
  granted: { icon: 'notifications', tone: 'success' },
  mayBeLate: { icon: 'alarm-outline', tone: 'primary' },
  denied: { icon: 'notifications-off-outline', tone: 'neutral' },
};

/** Explains reminders before the system's permission prompt. `useReminderSync` schedules them. */
export default function ReminderPrompt({ test }) {
  const { t } = useTranslation('liveTest');
  const { pushNotifier } = useServices();
  const { data: permission, refetch } = useNotificationPermission();
  const isMuted = useAreRemindersMuted();
  if (!permission || isMuted || listUpcomingReminders(test).length === 0) return null;

  const state = permission === 'granted' && isExactAlarmOptIn() ? 'mayBeLate' : permission;
  const runAction = {
    undetermined: () => pushNotifier.register().then(() => refetch()),
    mayBeLate: openExactAlarmSettings,
    denied: () => Linking.openSettings(),
  }[state];

  return (
    <ContentCard>
      <ListRow
        {...APPEARANCE_BY_STATE[state]}
        title={t(`reminders.${state}.title`)}
        subtitle={t(`reminders.${state}.message`)}
        style={styles.row}
      />
      {runAction && (
        <ActionButton
          variant="secondary"
          isCompact
          label={t(`reminders.${state}.action`)}
          onPress={runAction}
        />
      )}
    </ContentCard>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: 0 },
});
