import { useTranslation } from 'react-i18next';

import StatusTag from '../../components/StatusTag';
import { isRegistered } from './testState';

/** The most important fact about a listed test: the student's own state, or else its top prize. */
export default function TestTag({ test, phase }) {
  const { t } = useTranslation('tests');
  if (phase === 'ended') return <StatusTag icon="flag" label={t('tags.ended')} />;
  if (phase === 'live' && !isRegistered(test))
    return <StatusTag icon="lock-closed" label={t('tags.registrationClosed')} />;
  if (phase === 'live') return <StatusTag tone="danger" icon="radio" label={t('tags.live')} />;
  if (isRegistered(test))
    return <StatusTag tone="success" icon="checkmark-circle" label={t('tags.registered')} />;
  if (test.registration?.status === 'pending_payment')
    return <StatusTag tone="primary" icon="time" label={t('tags.paymentPending')} />;
  if (test.prizeBands.length === 0)
    return <StatusTag tone="primary" icon="podium" label={t('tags.ranked')} />;
  return <StatusTag tone="warning" icon="trophy" label={t('tags.topPrize', test.prizeBands[0])} />;
}
