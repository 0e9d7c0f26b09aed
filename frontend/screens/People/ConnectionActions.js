import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useChangeConnection } from '../../api/people';
import ActionButton from '../../components/ActionButton';
import Row from '../../components/Row';
import { useProfile } from '../../stores/authStore';
import { showErrorToast, showToast } from '../../stores/toastStore';
import { getUserName } from '../../utils/labels';
import useChatNavigation from '../Chat/useChatNavigation';

/** @returns {'none' | 'outgoing' | 'incoming' | 'accepted'} */
export function getRelation(connection, ownId) {
  if (!connection) return 'none';
  if (connection.status === 'accepted') return 'accepted';
  return connection.fromId === ownId ? 'outgoing' : 'incoming';
}

/** The next step with `user`. Message is offered only for an accepted connection. */
export default function ConnectionActions({ user, connection, isCompact }) {
  const { t } = useTranslation('people');
  const { id: ownId, isSuspended } = useProfile();
  const relation = getRelation(connection, ownId);
  const change = useChangeConnection();
  const { openChat, isOpening } = useChatNavigation();

  function renderButton(name, action, buttonProps) {
    // The promise settles even when the refreshed list has already unmounted this row.
    const changeConnection = () =>
      change
        .mutateAsync({ action, userId: user.id, connectionId: connection?.id })
        .then(
          (result) => showToast(t(`outcomes.${result?.status ?? name}`, { name: getUserName(user) })),
          showErrorToast,
        );
    return (
      <ActionButton
        label={t(`connection.${name}`)}
        isCompact={isCompact}
        isLoading={change.isPending && change.variables.action === action}
        disabled={change.isPending || (isSuspended && action !== 'delete')}
        onPress={changeConnection}
        {...buttonProps}
      />
    );
  }

  if (relation === 'none')
    return renderButton('connect', 'connect', { icon: isCompact ? undefined : 'person-add' });
  if (relation === 'outgoing') return renderButton('withdraw', 'delete', { variant: 'secondary' });
  if (relation === 'incoming') {
    return (
      <Row>
        {renderButton('decline', 'delete', { variant: 'secondary', style: styles.half })}
        {renderButton('accept', 'accept', { style: styles.half })}
      </Row>
    );
  }
  return (
    <ActionButton
      variant={isCompact ? 'secondary' : 'primary'}
      icon={isCompact ? undefined : 'chatbubble'}
      label={t('connection.message')}
      isCompact={isCompact}
      isLoading={isOpening}
      disabled={isSuspended}
      onPress={() => openChat(user.id)}
    />
  );
}

const styles = StyleSheet.create({
  half: { flex: 1 },
});
