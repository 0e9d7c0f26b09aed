import { useTranslation } from 'react-i18next';
import { Linking, StyleSheet } from 'react-native';

import ActionButton from '../../components/ActionButton';
import ContentCard from '../../components/ContentCard';
import ListRow from '../../components/ListRow';
import { useServices } from '../../services/ServicesContext';
import { listUpcomingReminders, useAreRemindersMuted, useNotificationPermission } from './reminders';

const APPEARANCE_BY_PERMISSION = {
  undetermined: { icon: 'notifications-outline', tone: 'primary' },
  granted: { icon: 'notifications', tone: 'success' },
  denied: { icon: 'notifications-off-outline', tone: 'neutral' },
};

/** Explains reminders before the system's permission prompt. `useReminderSync` schedules them. */
export default function ReminderPrompt({ test }) {
  const { t } = useTranslation('liveTest');
  const { pushNotifier } = useServices();
  const { data: permission, refetch } = useNotificationPermission();
  const isMuted = useAreRemindersMuted();
  if (!permission || isMuted || listUpcomingReminders(test).length === 0) return null;

  const enableReminders = () =>
    permission === 'denied' ? Linking.openSettings() : pushNotifier.register().then(() => refetch());

  return (
    <ContentCard>
      <ListRow
        {...APPEARANCE_BY_PERMISSION[permission]}
        title={t(`reminders.${permission}.title`)}
        subtitle={t(`reminders.${permission}.message`)}
        style={styles.row}
      />
      {permission !== 'granted' && (
        <ActionButton
          variant="secondary"
          isCompact
          label={t(`reminders.${permission}.action`)}
          onPress={enableReminders}
        />
      )}
    </ContentCard>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: 0 },
});
