import { setStringAsync } from 'expo-clipboard';
import Constants from 'expo-constants';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';

import { useSignOut } from '../../api/account';
import { useClientConfig } from '../../api/config';
import { useWallet } from '../../api/wallet';
import AppText from '../../components/AppText';
import ConfirmDialog from '../../components/ConfirmDialog';
import ListRow from '../../components/ListRow';
import Notice from '../../components/Notice';
import RowGroup from '../../components/RowGroup';
import Screen from '../../components/Screen';
import { TabHeader } from '../../components/ScreenHeader';
import ScrollBody from '../../components/ScrollBody';
import { useServices } from '../../services/ServicesContext';
import { useProfile } from '../../stores/authStore';
import { showErrorToast, showToast } from '../../stores/toastStore';
import { formatRupees } from '../../utils/numbers';
import ProfileCard from './ProfileCard';

export default function ProfileScreen({ navigation }) {
  const { t } = useTranslation('profile');
  const profile = useProfile();
  const walletQuery = useWallet();
  const { supportEmail, privacyPolicyUrl } = useClientConfig().data ?? {};
  const { browser } = useServices();
  const signOut = useSignOut();
  const [isSignOutOpen, setIsSignOutOpen] = useState(false);
  const linkTo = (name, params) => () => navigation.navigate(name, params);

  async function contactSupport() {
    try {
      await Linking.openURL(`mailto:${supportEmail}`);
    } catch {
      // The phone has no mail app.
      await setStringAsync(supportEmail);
      showToast(t('supportCopied', { email: supportEmail }));
    }
  }

  return (
    <Screen header={<TabHeader title={t('tabs.Profile')} />}>
      <ScrollBody query={walletQuery}>
        <ProfileCard profile={profile} onEdit={linkTo('EditProfile')} />
        {profile.isSuspended && <Notice tone="warning" message={t('common:errors.account_suspended')} />}
        <RowGroup label={t('sections.rewards')}>
          <ListRow
            icon="wallet"
            tone="success"
            title={t('menu.wallet')}
            subtitle={t('menu.walletHint')}
            trailing={
              walletQuery.data && (
                <AppText variant="section" isTabular>
                  {formatRupees(walletQuery.data.balanceInr)}
                </AppText>
              )
            }
            onPress={linkTo('Wallet')}
          />
          <ListRow icon="receipt" title={t('menu.payments')} onPress={linkTo('PaymentHistory')} />
          <ListRow
            icon="school"
            tone="insight"
            title={t('menu.scholarships')}
            onPress={linkTo('Scholarships')}
          />
        </RowGroup>
        <RowGroup label={t('sections.study')}>
          <ListRow
            icon="bookmark"
            tone="warning"
            title={t('menu.revision')}
            onPress={linkTo('RevisionList')}
          />
          <ListRow
            icon="id-card"
            title={t('menu.publicProfile')}
            onPress={linkTo('UserProfile', { userId: profile.id })}
          />
          <ListRow icon="ban" tone="neutral" title={t('menu.blocked')} onPress={linkTo('BlockedUsers')} />
        </RowGroup>
        <RowGroup label={t('sections.settings')}>
          <ListRow icon="options" title={t('menu.preferences')} onPress={linkTo('Preferences')} />
          <ListRow
            icon="notifications"
            title={t('menu.notifications')}
            onPress={linkTo('NotificationSettings')}
          />
        </RowGroup>
        <RowGroup label={t('sections.help')}>
          <ListRow icon="document-text" tone="neutral" title={t('rules.title')} onPress={linkTo('Rules')} />
          {privacyPolicyUrl && (
            <ListRow
              icon="shield-checkmark"
              tone="neutral"
              title={t('menu.privacyPolicy')}
              onPress={() => browser.openLink(privacyPolicyUrl).catch(showErrorToast)}
            />
          )}
          {supportEmail && (
            <ListRow
              icon="help-buoy"
              tone="neutral"
              title={t('menu.support')}
              subtitle={supportEmail}
              onPress={contactSupport}
            />
          )}
          <ListRow
            icon="log-out"
            tone="neutral"
            title={t('signOut.action')}
            onPress={() => setIsSignOutOpen(true)}
          />
          <ListRow icon="trash" tone="danger" title={t('deletion.title')} onPress={linkTo('DeleteAccount')} />
        </RowGroup>
        <AppText variant="caption" color="foregroundTertiary" align="center">
          {t('version', { version: Constants.expoConfig?.version })}
        </AppText>
      </ScrollBody>
      <ConfirmDialog
        isOpen={isSignOutOpen}
        icon="log-out"
        title={t('signOut.title')}
        message={t('signOut.message')}
        confirmLabel={t('signOut.action')}
        onConfirm={() => signOut.mutate()}
        onCancel={() => setIsSignOutOpen(false)}
      />
    </Screen>
  );
}
