import { useTranslation } from 'react-i18next';

import { useOptimisticProfile, useUpdateProfile } from '../../api/account';
import ContentCard from '../../components/ContentCard';
import RowGroup from '../../components/RowGroup';
import Screen from '../../components/Screen';
import ScrollBody from '../../components/ScrollBody';
import SegmentedControl from '../../components/SegmentedControl';
import SwitchRow from '../../components/SwitchRow';
import { LANGUAGE_OPTIONS } from '../../locales/i18n';
import { showErrorToast } from '../../stores/toastStore';
import { THEME_MODES, useThemeStore } from '../../theme/useColors';

export default function PreferencesScreen() {
  const { t } = useTranslation('profile');
  const themeMode = useThemeStore((state) => state.mode);
  const updateProfile = useUpdateProfile();
  const profile = useOptimisticProfile();
  const saveChanges = (changes) => updateProfile.mutateAsync(changes).catch(showErrorToast);

  return (
    <Screen title={t('preferences.title')}>
      <ScrollBody>
        <ContentCard title={t('language')}>
          <SegmentedControl
            options={LANGUAGE_OPTIONS}
            value={profile.language}
            onChange={(language) => saveChanges({ language })}
          />
        </ContentCard>
        <ContentCard title={t('preferences.theme')}>
          <SegmentedControl
            options={THEME_MODES.map((value) => ({ value, label: t(`preferences.${value}`) }))}
            value={themeMode}
            onChange={(mode) => useThemeStore.setState({ mode })}
          />
        </ContentCard>
        <RowGroup label={t('preferences.privacy')}>
          <SwitchRow
            title={t('preferences.leaderboards')}
            subtitle={t('preferences.leaderboardsHint')}
            value={profile.isOnLeaderboards}
            onChange={(isOnLeaderboards) => saveChanges({ isOnLeaderboards })}
          />
          <SwitchRow
            title={t('preferences.publicResults')}
            subtitle={t('preferences.publicResultsHint')}
            value={profile.areResultsPublic}
            onChange={(areResultsPublic) => saveChanges({ areResultsPublic })}
          />
        </RowGroup>
      </ScrollBody>
    </Screen>
  );
}
