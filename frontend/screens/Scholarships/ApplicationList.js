import { useTranslation } from 'react-i18next';

import { useScholarshipApplications } from '../../api/scholarships';
import AppText from '../../components/AppText';
import ContentCard from '../../components/ContentCard';
import Divider from '../../components/Divider';
import EmptyPlaceholder from '../../components/EmptyPlaceholder';
import PagedList from '../../components/PagedList';
import Row from '../../components/Row';
import { formatDate } from '../../utils/dates';
import ApplicationStatusTag from './ApplicationStatusTag';
import OfferHeading from './OfferHeading';

function ApplicationCard({ application: { offer, status, createdAt } }) {
  const { t } = useTranslation('scholarships');
  return (
    <ContentCard>
      <OfferHeading offer={offer} />
      <AppText color="foregroundSecondary">{t(`statusHint.${status}`)}</AppText>
      <Divider />
      <Row wraps justify="space-between">
        <ApplicationStatusTag status={status} />
        <AppText variant="caption" color="foregroundSecondary">
          {t('appliedOn', { date: formatDate(createdAt, 'date') })}
        </AppText>
      </Row>
    </ContentCard>
  );
}

export default function ApplicationList({ header, onBrowseOffers }) {
  const { t } = useTranslation('scholarships');
  return (
    <PagedList
      query={useScholarshipApplications()}
      header={header}
      renderItem={({ item }) => <ApplicationCard application={item} />}
      empty={
        <EmptyPlaceholder
          icon="document-text"
          tone="insight"
          title={t('noApplications.title')}
          message={t('noApplications.message')}
          actionLabel={t('noApplications.action')}
          onAction={onBrowseOffers}
        />
      }
    />
  );
}
