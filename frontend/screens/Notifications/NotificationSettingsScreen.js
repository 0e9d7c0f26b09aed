import { useTranslation } from 'react-i18next';

import { useOptimisticProfile, useUpdateProfile } from '../../api/account';
import AppText from '../../components/AppText';
import RowGroup from '../../components/RowGroup';
import Screen from '../../components/Screen';
import ScrollBody from '../../components/ScrollBody';
import SwitchRow from '../../components/SwitchRow';
import { showErrorToast } from '../../stores/toastStore';
import PermissionCard from './PermissionCard';

const CATEGORY_GROUPS = {
  account: [
    { category: 'tests', icon: 'timer', tone: 'primary' },
    { category: 'results', icon: 'stats-chart', tone: 'primary' },
    { category: 'wallet', icon: 'wallet', tone: 'warning' },
    { category: 'scholarships', icon: 'school', tone: 'insight' },
  ],
  community: [
    { category: 'connections', icon: 'people', tone: 'success' },
    { category: 'replies', icon: 'chatbubbles', tone: 'success' },
    { category: 'messages', icon: 'chatbubble', tone: 'success' },
  ],
};

export default function NotificationSettingsScreen() {
  const { t } = useTranslation('notifications');
  const updateProfile = useUpdateProfile();
  const mutedCategories = useOptimisticProfile().mutedNotificationCategories;

  function setCategoryEnabled(category, isEnabled) {
    const otherCategories = mutedCategories.filter((muted) => muted !== category);
    const mutedNotificationCategories = isEnabled ? otherCategories : [...otherCategories, category];
    updateProfile.mutateAsync({ mutedNotificationCategories }).catch(showErrorToast);
  }

  return (
    <Screen title={t('settings.title')}>
      <ScrollBody>
        <PermissionCard />
        {Object.entries(CATEGORY_GROUPS).map(([groupName, rows]) => (
          <RowGroup key={groupName} label={t(`settings.groups.${groupName}`)}>
            {rows.map(({ category, icon, tone }) => (
              <SwitchRow
                key={category}
                icon={icon}
                tone={tone}
                title={t(`categories.${category}.title`)}
                subtitle={t(`categories.${category}.description`)}
                value={!mutedCategories.includes(category)}
                onChange={(isEnabled) => setCategoryEnabled(category, isEnabled)}
              />
            ))}
          </RowGroup>
        ))}
        <AppText variant="caption" color="foregroundTertiary">
          {t('settings.footnote')}
        </AppText>
      </ScrollBody>
    </Screen>
  );
}
