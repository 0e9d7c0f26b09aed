import { Button, Card, Divider, Group, Paper, Stack, Text, Title } from '@mantine/core';

import QueryContent from '../../components/QueryContent';
import RichText from '../../components/RichText';
import StatusTag from '../../components/StatusTag';
import { formatDate, formatDateTime } from '../../utils/dates';
import { formatNounCount } from '../../utils/labels';
import { useCaseDecision, useModerationCase } from './api';
import { ApiImage } from './BlobImage';
import { getUserLabel, REASON_LABELS, TARGET_LABELS } from './labels';
import SuspensionButton from './SuspensionButton';

const CONTEXT_TITLES = {
  comment: 'On this post',
  answer: 'To this question',
  message: 'Earlier messages',
  profile: 'Recent posts',
};

function Section({ title, children }) {
  return (
    <Stack gap={6}>
      <Title order={3} fz={13} c="dimmed">
        {title}
      </Title>
      {children}
    </Stack>
  );
}

function Entry({ user, time, tag, children }) {
  return (
    <div>
      <Group gap="xs">
        <Text size="sm" fw={600}>
          {getUserLabel(user)}
        </Text>
        {tag}
        <Text size="xs" c="dimmed">
          {formatDateTime(time)}
        </Text>
      </Group>
      <Text size="sm">{children}</Text>
    </div>
  );
}

function Snapshot({ snapshot: { title, body, linkUrl, createdAt }, imageUrl }) {
  return (
    <Paper withBorder p="md" radius="md" bg="var(--insetBackground)">
      <Stack gap="xs">
        {title && <Text fw={700}>{title}</Text>}
        {body.length > 0 && <RichText value={body} />}
        {imageUrl && <ApiImage path={imageUrl} />}
        {linkUrl && (
          <Text size="sm" ff="monospace">
            {linkUrl}
          </Text>
        )}
        <Text size="xs" c="dimmed">
          {formatDateTime(createdAt)}
        </Text>
      </Stack>
    </Paper>
  );
}

function DecisionButton({ caseId, decision, ...buttonProps }) {
  const mutation = useCaseDecision(caseId, decision);
  return (
    <Button
      variant="default"
      loading={mutation.isPending}
      onClick={() => mutation.mutate()}
      {...buttonProps}
    />
  );
}

function Decisions({ moderationCase: { id, status, targetType } }) {
  const noun = targetType === 'profile' ? 'name' : targetType;
  if (status === 'hidden')
    return <DecisionButton caseId={id} decision="restore">{`Restore ${noun}`}</DecisionButton>;
  return (
    <Group gap="xs">
      {status === 'open' && (
        <DecisionButton caseId={id} decision="dismiss">
          Dismiss
        </DecisionButton>
      )}
      <DecisionButton
        caseId={id}
        decision="hide"
        variant="filled"
        color="red"
      >{`Hide ${noun}`}</DecisionButton>
    </Group>
  );
}

function CaseDetail({ moderationCase }) {
  const { targetType, snapshot, author, authorHiddenCount, imageUrl, reports, reportCount, contextUsers } =
    moderationCase;
  return (
    <Stack style={{ overflowWrap: 'anywhere' }}>
      <Group justify="space-between">
        <Title order={2}>{`Reported ${TARGET_LABELS[targetType].toLowerCase()}`}</Title>
        <Decisions moderationCase={moderationCase} />
      </Group>
      {snapshot.context.length > 0 && (
        <Section title={CONTEXT_TITLES[targetType]}>
          {snapshot.context.map((entry, index) => (
            <Entry
              key={index}
              user={contextUsers.find(({ id }) => id === entry.authorId)}
              time={entry.createdAt}
            >
              {entry.text}
            </Entry>
          ))}
        </Section>
      )}
      <Section title="As it was when reported">
        <Snapshot snapshot={snapshot} imageUrl={imageUrl} />
      </Section>
      {moderationCase.currentVersion && (
        <Section title="After a later edit">
          <Snapshot snapshot={moderationCase.currentVersion} />
        </Section>
      )}
      <Section title="Author">
        <Group justify="space-between">
          <div>
            <Group gap="xs">
              <Text fw={600}>{getUserLabel(author)}</Text>
              {author.isSuspended && <StatusTag tone="danger">Suspended</StatusTag>}
              {author.roles.length > 0 && <StatusTag tone="primary">Staff</StatusTag>}
            </Group>
            <Text size="sm" c="dimmed">
              {`Joined ${formatDate(author.createdAt)} · ${formatNounCount(authorHiddenCount, 'other item')} hidden in the last 180 days`}
            </Text>
          </div>
          {author.roles.length === 0 && !author.isDeleted && <SuspensionButton user={author} />}
        </Group>
      </Section>
      <Divider />
      <Section title={formatNounCount(reportCount, 'report')}>
        {reports.map(({ reporter, reason, details, createdAt }) => (
          <Entry
            key={reporter.id}
            user={reporter}
            time={createdAt}
            tag={<StatusTag tone="warning">{REASON_LABELS[reason]}</StatusTag>}
          >
            {details}
          </Entry>
        ))}
      </Section>
    </Stack>
  );
}

export default function CasePanel({ caseId }) {
  return (
    <Card component="section" aria-label="Selected report">
      <QueryContent query={useModerationCase(caseId)}>
        {(data) => <CaseDetail moderationCase={data} />}
      </QueryContent>
    </Card>
  );
}
