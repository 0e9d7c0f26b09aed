import { Anchor, Button, Text } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import { IoAdd, IoSchoolOutline } from 'react-icons/io5';
import { Link } from 'react-router';

import DataTable from '../../components/DataTable';
import EmptyPlaceholder from '../../components/EmptyPlaceholder';
import PageHeader from '../../components/PageHeader';
import StatusTag from '../../components/StatusTag';
import { formatDateTime } from '../../utils/dates';
import { useOffers } from './api';
import OfferModal from './OfferModal';

const COLUMNS = [
  {
    title: 'Offer',
    render: (offer) => (
      <>
        <Anchor component={Link} to={offer.id} size="sm" fw={600}>
          {offer.institution}
        </Anchor>
        <Text size="xs" c="dimmed">
          {offer.benefit}
        </Text>
      </>
    ),
  },
  { title: 'Exam', render: (offer) => offer.exam },
  { title: 'Min. percentile', align: 'right', render: (offer) => offer.minPercentile },
  { title: 'Min. tests', align: 'right', render: (offer) => offer.minTests },
  { title: 'Seats awarded', align: 'right', render: (offer) => `${offer.awardedCount} of ${offer.seats}` },
  { title: 'Closes (IST)', render: (offer) => formatDateTime(offer.closesAt) },
  {
    title: 'To decide',
    render: (offer) => (
      <StatusTag tone={offer.undecidedCount > 0 ? 'warning' : 'neutral'}>{offer.undecidedCount}</StatusTag>
    ),
  },
];

export default function OffersPage() {
  const offersQuery = useOffers();
  const [isFormOpen, form] = useDisclosure();
  return (
    <>
      <PageHeader title="Scholarships" description="Offers from coaching institutes and colleges.">
        <Button leftSection={<IoAdd size={18} aria-hidden />} onClick={form.open}>
          New offer
        </Button>
      </PageHeader>
      <DataTable
        query={offersQuery}
        columns={COLUMNS}
        empty={
          <EmptyPlaceholder
            icon={IoSchoolOutline}
            tone="insight"
            title="No offers yet"
            message="Add an offer, and eligible students can apply at once."
          />
        }
      />
      {isFormOpen && <OfferModal onClose={form.close} />}
    </>
  );
}
