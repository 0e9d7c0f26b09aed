import { Button, Card, Grid, Group, NavLink, SegmentedControl, Select, Text } from '@mantine/core';
import { useState } from 'react';
import { IoShieldCheckmarkOutline } from 'react-icons/io5';
import { Link } from 'react-router';

import EmptyPlaceholder from '../../components/EmptyPlaceholder';
import PageHeader from '../../components/PageHeader';
import QueryContent from '../../components/QueryContent';
import StatusTag from '../../components/StatusTag';
import { formatDateTime } from '../../utils/dates';
import { buildSelectOptions, formatNounCount } from '../../utils/labels';
import { useModerationCases } from './api';
import CasePanel from './CasePanel';
import { getUserLabel, TARGET_LABELS } from './labels';

const STATUS_LABELS = { open: 'Open', hidden: 'Hidden', dismissed: 'Dismissed' };
const EMPTY_TITLES = {
  open: 'No reports are waiting',
  hidden: 'Nothing is hidden',
  dismissed: 'No dismissed reports',
};

function CaseRow({
  moderationCase: { targetType, snapshot, author, reportCount, statusChangedAt },
  ...linkProps
}) {
  const label = (
    <>
      <Group justify="space-between" mb={4} component="span">
        <Text
          span
          size="sm"
          fw={600}
          c="var(--foreground)"
        >{`${TARGET_LABELS[targetType]} · ${getUserLabel(author)}`}</Text>
        <StatusTag component="span" tone={reportCount > 1 ? 'warning' : 'neutral'}>
          {formatNounCount(reportCount, 'report')}
        </StatusTag>
      </Group>
      <Text span size="sm" lineClamp={2} c="var(--foreground)" style={{ overflowWrap: 'anywhere' }}>
        {snapshot.title || snapshot.excerpt || snapshot.linkUrl || 'Image'}
      </Text>
      <Text span size="xs" c="var(--foregroundSecondary)">
        {formatDateTime(statusChangedAt)}
      </Text>
    </>
  );
  return <NavLink component="button" bdrs="md" p="sm" label={label} {...linkProps} />;
}

/** After a decision the case leaves the list, and the first remaining one is selected. */
function CaseQueue({ query }) {
  const [selectedId, setSelectedId] = useState(null);
  const { id: caseId } = query.data.find(({ id }) => id === selectedId) ?? query.data[0];
  return (
    <Grid>
      <Grid.Col span={{ base: 12, md: 5, lg: 4 }}>
        <Card padding="xs" mah="calc(100vh - 190px)" display="block" style={{ overflowY: 'auto' }}>
          {query.data.map((moderationCase) => (
            <CaseRow
              key={moderationCase.id}
              moderationCase={moderationCase}
              active={moderationCase.id === caseId}
              aria-current={moderationCase.id === caseId}
              onClick={() => setSelectedId(moderationCase.id)}
            />
          ))}
          {query.hasNextPage && (
            <Button
              variant="subtle"
              fullWidth
              loading={query.isFetchingNextPage}
              onClick={() => query.fetchNextPage()}
            >
              Load more
            </Button>
          )}
        </Card>
      </Grid.Col>
      <Grid.Col span={{ base: 12, md: 7, lg: 8 }}>
        <CasePanel key={caseId} caseId={caseId} />
      </Grid.Col>
    </Grid>
  );
}

export default function ModerationPage() {
  const [status, setStatus] = useState('open');
  const [targetType, setTargetType] = useState(null);
  const casesQuery = useModerationCases({ status, targetType });

  return (
    <>
      <PageHeader
        title="Moderation"
        description="Open reports are listed oldest first. Every decision is in the audit log."
      >
        <Button component={Link} to="/moderation/suspensions" variant="default">
          Suspended students
        </Button>
      </PageHeader>
      <Group gap="xs" mb="md">
        <SegmentedControl
          aria-label="Status"
          data={buildSelectOptions(STATUS_LABELS)}
          value={status}
          onChange={setStatus}
        />
        <Select
          aria-label="Type"
          placeholder="Any type"
          clearable
          clearButtonProps={{ 'aria-label': 'Clear type' }}
          data={buildSelectOptions(TARGET_LABELS)}
          value={targetType}
          onChange={setTargetType}
        />
      </Group>
      {casesQuery.data?.length > 0 ? (
        <CaseQueue query={casesQuery} />
      ) : (
        <Card padding={0}>
          <QueryContent query={casesQuery}>
            {() => (
              <EmptyPlaceholder icon={IoShieldCheckmarkOutline} tone="success" title={EMPTY_TITLES[status]} />
            )}
          </QueryContent>
        </Card>
      )}
    </>
  );
}
