import { useTranslation } from 'react-i18next';

import StatusTag from '../../components/StatusTag';

const TAG_PROPS = {
  applied: { tone: 'primary', icon: 'time' },
  awarded: { tone: 'success', icon: 'ribbon' },
  declined: { tone: 'neutral', icon: 'close-circle' },
};

export default function ApplicationStatusTag({ status }) {
  const { t } = useTranslation('scholarships');
  return <StatusTag label={t(`status.${status}`)} {...TAG_PROPS[status]} />;
}
