import { Button, Card, Group, SimpleGrid, Stack, Text, Title } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import {
  IoCardOutline,
  IoCheckmarkDone,
  IoFlagOutline,
  IoPauseOutline,
  IoPeopleOutline,
  IoTimeOutline,
  IoTrendingUpOutline,
  IoTrophyOutline,
} from 'react-icons/io5';

import { formatCount, formatRupees } from '../../../../frontend/utils/numbers';
import ConfirmModal from '../../components/ConfirmModal';
import DownloadMenu from '../../components/DownloadMenu';
import IconTile from '../../components/IconTile';
import Notice from '../../components/Notice';
import StatCard from '../../components/StatCard';
import { formatDateTime } from '../../utils/dates';
import { formatNounCount } from '../../utils/labels';
import { usePublishResults } from './api';
import HoldSwitch from './HoldSwitch';
import { DistributionCard, PrizeBandsCard } from './OutcomeCards';
import RejectChallengesButton from './RejectChallengesButton';

function describeStatus({ state, isHeld, openChallengeCount, resultsAt, publishedAt }) {
  if (state === 'published') {
    const message = `Ranks and prizes became final on ${formatDateTime(publishedAt)} IST.`;
    return { icon: IoCheckmarkDone, tone: 'success', title: 'Results published', message };
  }
  if (openChallengeCount > 0) {
    const title = `${formatNounCount(openChallengeCount, 'challenge')} to resolve`;
    return {
      icon: IoFlagOutline,
      tone: 'warning',
      title,
      message: 'Results cannot be published until then.',
    };
  }
  if (isHeld) {
    const message = 'They stay provisional until you publish them or lift the hold.';
    return { icon: IoPauseOutline, tone: 'warning', title: 'Results on hold', message };
  }
  const message = `Results publish by themselves on ${formatDateTime(resultsAt)} IST.`;
  return { icon: IoTimeOutline, tone: 'primary', title: 'Ready to publish', message };
}

function areChallengesOpen({ challengeDeadline }) {
  return Date.parse(challengeDeadline) > Date.now();
}

function countWinners(preview) {
  return preview.bands.reduce((sum, band) => sum + band.winnerCount, 0);
}

function PublishButton({ preview }) {
  const [isOpen, modal] = useDisclosure();
  const publishResults = usePublishResults(preview.id);
  const emptyBands = preview.bands.filter((band) => band.winnerCount === 0);
  const shortfallInr = preview.payoutInr - preview.feesInr;

  return (
    <>
      <Button disabled={preview.openChallengeCount > 0} onClick={modal.open}>
        Publish results
      </Button>
      <ConfirmModal
        opened={isOpen}
        title="Publish these results?"
        confirmLabel={
          preview.payoutInr > 0 ? `Publish and pay ${formatRupees(preview.payoutInr)}` : 'Publish'
        }
        isLoading={publishResults.isPending}
        onConfirm={() => publishResults.mutate(preview.payoutInr, { onSuccess: modal.close })}
        onClose={modal.close}
      >
        <Text size="sm">
          This ranks {formatNounCount(preview.participantCount, 'participant')} and credits{' '}
          {formatNounCount(countWinners(preview), 'prize')}. Publishing is final: no key, rank or prize can
          change afterwards.
        </Text>
        {areChallengesOpen(preview) && (
          <Notice tone="warning">
            Students can still challenge the key until {formatDateTime(preview.challengeDeadline)} IST.
            Publishing now ends that.
          </Notice>
        )}
        {shortfallInr > 0 && (
          <Notice tone="warning">Prizes exceed fees by {formatRupees(shortfallInr)}.</Notice>
        )}
        {emptyBands.length > 0 && (
          <Notice>
            No winner in: {emptyBands.map((band) => `${band.minPercentile}+ percentile`).join(', ')}.
          </Notice>
        )}
      </ConfirmModal>
    </>
  );
}

export default function PublicationPanel({ preview }) {
  const { icon, tone, title, message } = describeStatus(preview);
  const isPublished = preview.state === 'published';
  const marginInr = preview.feesInr - preview.payoutInr;

  return (
    <>
      <Card>
        <Group>
          <IconTile icon={icon} tone={tone} size={44} />
          <Stack gap={0} flex="1 1 260px">
            <Title order={2}>{title}</Title>
            <Text size="sm" c="dimmed">
              {message}
              {preview.challengeDeadline &&
                ` Challenges ${areChallengesOpen(preview) ? 'close' : 'closed'} on ${formatDateTime(preview.challengeDeadline)} IST.`}
            </Text>
          </Stack>
          {!isPublished && <HoldSwitch preview={preview} />}
          <Group gap="xs">
            <DownloadMenu
              label="Export"
              path={`/staff/tests/${preview.id}/results-export`}
              fileStem={isPublished ? 'results' : 'provisional-results'}
            />
            {preview.openChallengeCount > 0 && (
              <RejectChallengesButton
                testId={preview.id}
                questionId={null}
                openCount={preview.openChallengeCount}
              />
            )}
            {!isPublished && <PublishButton preview={preview} />}
          </Group>
        </Group>
      </Card>
      <SimpleGrid cols={{ base: 1, xs: 2, lg: 4 }}>
        <StatCard
          icon={IoPeopleOutline}
          value={formatCount(preview.participantCount)}
          label={`Took part, of ${formatCount(preview.registeredCount)} registered`}
        />
        <StatCard icon={IoCardOutline} value={formatRupees(preview.feesInr)} label="Fees" />
        <StatCard
          icon={IoTrophyOutline}
          tone="warning"
          value={formatRupees(preview.payoutInr)}
          label={`Payout to ${formatNounCount(countWinners(preview), 'winner')}`}
        />
        <StatCard
          icon={IoTrendingUpOutline}
          tone={marginInr < 0 ? 'danger' : 'success'}
          value={formatRupees(marginInr)}
          label="Fees less payout"
        />
      </SimpleGrid>
      <SimpleGrid cols={{ base: 1, lg: 2 }}>
        <PrizeBandsCard bands={preview.bands} />
        <DistributionCard distribution={preview.distribution} />
      </SimpleGrid>
    </>
  );
}
