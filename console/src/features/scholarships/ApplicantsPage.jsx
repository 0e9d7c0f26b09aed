import { Button, Group, SimpleGrid } from '@mantine/core';
import { upperFirst, useDisclosure } from '@mantine/hooks';
import { useState } from 'react';
import { IoCalendarOutline, IoRibbonOutline, IoSchoolOutline, IoStatsChartOutline } from 'react-icons/io5';
import { useParams } from 'react-router';

import { formatCount, formatPercentile } from '../../../../frontend/utils/numbers';
import ConfirmModal from '../../components/ConfirmModal';
import DataTable from '../../components/DataTable';
import EmptyPlaceholder from '../../components/EmptyPlaceholder';
import PageHeader from '../../components/PageHeader';
import QueryContent from '../../components/QueryContent';
import StatCard from '../../components/StatCard';
import StatusTag from '../../components/StatusTag';
import { StudentCell } from '../../components/TwoLineCell';
import { formatDate } from '../../utils/dates';
import { formatNounCount } from '../../utils/labels';
import { useApplicants, useDecideApplication, useDeclineRemainingApplications, useOffer } from './api';
import OfferModal from './OfferModal';

const DECISION_TITLES = { award: 'Award a seat to', decline: 'Decline the application of' };
const STATUS_TONES = { applied: 'warning', awarded: 'success', declined: 'neutral' };

function buildColumns(hasFreeSeat, onDecide) {
  return [
    { title: 'Rank', width: 60, render: (_applicant, index) => index + 1 },
    { title: 'Student', render: ({ user }) => <StudentCell student={user} /> },
    {
      title: 'Best percentile',
      align: 'right',
      render: (applicant) => formatPercentile(applicant.bestPercentile),
    },
    {
      title: 'Average',
      align: 'right',
      render: (applicant) => formatPercentile(applicant.averagePercentile),
    },
    { title: 'Tests', align: 'right', render: (applicant) => applicant.testCount },
    { title: 'Applied', render: (applicant) => formatDate(applicant.createdAt) },
    {
      title: 'Status',
      render: ({ status }) => <StatusTag tone={STATUS_TONES[status]}>{upperFirst(status)}</StatusTag>,
    },
    {
      title: 'Decision',
      isTitleHidden: true,
      render: (applicant) =>
        applicant.status === 'applied' && (
          <Group justify="flex-end" gap="xs" wrap="nowrap">
            <Button size="xs" variant="default" onClick={() => onDecide({ applicant, action: 'decline' })}>
              Decline
            </Button>
            <Button
              size="xs"
              disabled={!hasFreeSeat}
              onClick={() => onDecide({ applicant, action: 'award' })}
            >
              Award
            </Button>
          </Group>
        ),
    },
  ];
}

function DeclineRemainingButton({ offer }) {
  const [isConfirming, confirmation] = useDisclosure();
  const declineRemaining = useDeclineRemainingApplications(offer.id);
  return (
    <>
      <Button variant="default" disabled={offer.undecidedCount === 0} onClick={confirmation.open}>
        Decline the rest
      </Button>
      <ConfirmModal
        opened={isConfirming}
        title="Decline every undecided application?"
        confirmLabel="Decline all"
        isDestructive
        isLoading={declineRemaining.isPending}
        onConfirm={() => declineRemaining.mutate(undefined, { onSettled: confirmation.close })}
        onClose={confirmation.close}
      >
        Undecided: {formatCount(offer.undecidedCount)}. Free seats:{' '}
        {formatCount(offer.seats - offer.awardedCount)}. The decision is final, and the students are notified
        at once.
      </ConfirmModal>
    </>
  );
}

function OfferApplicants({ offer }) {
  const applicantsQuery = useApplicants(offer.id);
  const [isFormOpen, form] = useDisclosure();
  const [decision, setDecision] = useState(null);
  const saveDecision = useDecideApplication(offer.id);

  return (
    <>
      <PageHeader
        title={offer.institution}
        description={offer.benefit}
        breadcrumbs={[{ label: 'Scholarships', to: '/scholarships' }]}
      >
        <DeclineRemainingButton offer={offer} />
        <Button variant="default" onClick={form.open}>
          Edit offer
        </Button>
      </PageHeader>
      <SimpleGrid cols={{ base: 1, sm: 3 }} mb="md">
        <StatCard
          icon={IoRibbonOutline}
          tone="insight"
          value={`${offer.awardedCount} of ${offer.seats}`}
          label="Seats awarded"
        />
        <StatCard
          icon={IoStatsChartOutline}
          value={`${offer.minPercentile}+`}
          label={`${offer.exam} percentile, after at least ${formatNounCount(offer.minTests, 'test')}`}
        />
        <StatCard icon={IoCalendarOutline} value={formatDate(offer.closesAt)} label="Applications close" />
      </SimpleGrid>
      <DataTable
        query={applicantsQuery}
        columns={buildColumns(offer.awardedCount < offer.seats, setDecision)}
        empty={
          <EmptyPlaceholder
            icon={IoSchoolOutline}
            tone="insight"
            title="No applicants yet"
            message="They appear here, ranked by best percentile and then by average."
          />
        }
      />
      {isFormOpen && <OfferModal offer={offer} onClose={form.close} />}
      {decision && (
        <ConfirmModal
          opened
          title={`${DECISION_TITLES[decision.action]} ${decision.applicant.user.displayName}?`}
          confirmLabel={upperFirst(decision.action)}
          isDestructive={decision.action === 'decline'}
          isLoading={saveDecision.isPending}
          onConfirm={() => saveDecision.mutate(decision, { onSettled: () => setDecision(null) })}
          onClose={() => setDecision(null)}
        >
          The decision is final, and the student is notified at once.
        </ConfirmModal>
      )}
    </>
  );
}

export default function ApplicantsPage() {
  const offerQuery = useOffer(useParams().offerId);
  return <QueryContent query={offerQuery}>{(offer) => <OfferApplicants offer={offer} />}</QueryContent>;
}
