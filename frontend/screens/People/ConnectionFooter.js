import { useTranslation } from 'react-i18next';

import AppText from '../../components/AppText';
import { useProfile } from '../../stores/authStore';
import { getUserName } from '../../utils/labels';
import SuspensionGuard from '../Community/SuspensionGuard';
import ConnectionActions, { getRelation } from './ConnectionActions';

/** A screen footer that explains the relation with the user of a `PublicProfile` and offers its next step. */
export default function ConnectionFooter({ profile: { user, connection } }) {
  const { t } = useTranslation('people');
  const relation = getRelation(connection, useProfile().id);
  return (
    <SuspensionGuard>
      {relation !== 'accepted' && (
        <AppText variant="caption" color="foregroundSecondary" align="center">
          {t(`relations.${relation}`, { name: getUserName(user) })}
        </AppText>
      )}
      <ConnectionActions user={user} connection={connection} />
    </SuspensionGuard>
  );
}
