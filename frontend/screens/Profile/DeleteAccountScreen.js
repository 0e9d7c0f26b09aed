import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useDeleteAccount, useDeletionCheck } from '../../api/account';
import ActionButton from '../../components/ActionButton';
import ConfirmDialog from '../../components/ConfirmDialog';
import ListRow from '../../components/ListRow';
import QueryContent from '../../components/QueryContent';
import RowGroup from '../../components/RowGroup';
import Screen from '../../components/Screen';
import ScrollBody from '../../components/ScrollBody';

/** The icon of each blocker, and the screen on which the student resolves it. */
const BLOCKERS = {
  unpublished_test: { icon: 'timer', route: ['Tabs', { screen: 'Tests' }, { pop: true }] },
  pending_refund: { icon: 'receipt', route: ['PaymentHistory'] },
  open_withdrawal: { icon: 'business', route: ['Wallet'] },
  wallet_balance: { icon: 'wallet', route: ['Withdraw', { isClosingAccount: true }] },
};
const CONSEQUENCE_ICONS = { profile: 'person-remove', posts: 'chatbox-ellipses', records: 'archive' };

function BlockerRow({ blocker, check: { blockers, balanceInr } }) {
  const { t } = useTranslation('profile');
  const navigation = useNavigation();
  const { icon, route } = BLOCKERS[blocker];
  // Every other blocker can still change the balance, so it is withdrawn last.
  const isDeferred = blocker === 'wallet_balance' && blockers.length > 1;
  return (
    <ListRow
      icon={icon}
      tone="warning"
      title={t(`deletion.blockers.${blocker}.title`, { balanceInr })}
      subtitle={t(`deletion.blockers.${blocker}.${isDeferred ? 'deferredHint' : 'hint'}`)}
      onPress={isDeferred ? undefined : () => navigation.navigate(...route)}
    />
  );
}

export default function DeleteAccountScreen() {
  const { t } = useTranslation('profile');
  const checkQuery = useDeletionCheck();
  const deleteAccount = useDeleteAccount();
  const [isConfirmOpen, setIsConfirmOpen] = useState(false);

  const footer = (
    <ActionButton
      variant="destructive"
      label={t('deletion.action')}
      disabled={checkQuery.data?.blockers.length !== 0}
      onPress={() => setIsConfirmOpen(true)}
    />
  );
  return (
    <Screen title={t('deletion.title')} footer={footer}>
      <ScrollBody query={checkQuery}>
        <QueryContent query={checkQuery}>
          {(check) => (
            <>
              {check.blockers.length > 0 && (
                <RowGroup label={t('deletion.blockedTitle')}>
                  {check.blockers.map((blocker) => (
                    <BlockerRow key={blocker} blocker={blocker} check={check} />
                  ))}
                </RowGroup>
              )}
              <RowGroup label={t('deletion.whatHappens')}>
                {Object.entries(CONSEQUENCE_ICONS).map(([key, icon]) => (
                  <ListRow
                    key={key}
                    icon={icon}
                    tone="neutral"
                    title={t(`deletion.${key}`)}
                    subtitle={t(`deletion.${key}Hint`)}
                  />
                ))}
              </RowGroup>
            </>
          )}
        </QueryContent>
      </ScrollBody>
      <ConfirmDialog
        isOpen={isConfirmOpen}
        isDestructive
        icon="trash"
        title={t('deletion.confirmTitle')}
        message={t('deletion.confirmMessage')}
        confirmLabel={t('actions.delete')}
        isLoading={deleteAccount.isPending}
        error={deleteAccount.error}
        onConfirm={() => deleteAccount.mutate(undefined, { onError: () => checkQuery.refetch() })}
        onCancel={() => {
          setIsConfirmOpen(false);
          deleteAccount.reset();
        }}
      />
    </Screen>
  );
}
