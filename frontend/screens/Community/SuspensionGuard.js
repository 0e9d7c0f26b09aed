import { useTranslation } from 'react-i18next';

import Notice from '../../components/Notice';
import { useProfile } from '../../stores/authStore';

/** Replaces `children`, the controls that a suspended student cannot use, with the reason. */
export default function SuspensionGuard({ children = null }) {
  const { t } = useTranslation();
  return useProfile().isSuspended ? (
    <Notice tone="warning" message={t('errors.account_suspended')} />
  ) : (
    children
  );
}
