import { Drawer, Grid, Stack } from '@mantine/core';

import { useIsEditor } from '../../api/staffProfile';
import Notice from '../../components/Notice';
import QueryContent from '../../components/QueryContent';
import { formatDateTime } from '../../utils/dates';
import { useItemAnalysis, usePublishPreview } from './api';
import ChallengeList from './ChallengeList';
import CorrectionForm from './CorrectionForm';
import FrozenQuestionCard from './FrozenQuestionCard';
import HoldSwitch from './HoldSwitch';
import { getKeyLabel, SUSPECT_KEY_LABELS } from './labels';

function EditorActions({ testId, item, onCorrected }) {
  const preview = usePublishPreview(testId).data;
  const isProvisional = preview?.state === 'evaluated';
  return (
    <Stack>
      {isProvisional && preview.isDue && (
        <Notice tone="warning">
          <Stack gap="xs">
            Results are due. Unless you hold them, they publish as soon as the last challenge is resolved.
            <HoldSwitch preview={preview} />
          </Stack>
        </Notice>
      )}
      <ChallengeList testId={testId} item={item} />
      {isProvisional && <CorrectionForm testId={testId} item={item} onCorrected={onCorrected} />}
    </Stack>
  );
}

/** One question of an evaluated test. An editor also gets its challenges and can correct its key. */
export default function QuestionDrawer({ testId, questionId, onClose }) {
  const isEditor = useIsEditor();
  const query = useItemAnalysis(testId);
  const item = query.data?.items.find((candidate) => candidate.questionId === questionId);

  return (
    <Drawer
      opened
      position="right"
      size={isEditor ? 1080 : 640}
      title={item ? `Question ${item.number} · ${item.subject}` : 'Question'}
      closeButtonProps={{ 'aria-label': 'Close' }}
      closeOnClickOutside={false}
      closeOnEscape={!isEditor}
      onClose={onClose}
    >
      <QueryContent query={query}>
        {(analysis) => (
          <Grid>
            <Grid.Col span={{ base: 12, md: isEditor ? 6.5 : 12 }}>
              <Stack>
                {item.suspectKeyReasons.length > 0 && (
                  <Notice tone="danger">
                    Suspect key.{' '}
                    {item.suspectKeyReasons.map((reason) => SUSPECT_KEY_LABELS[reason]).join(' ')}
                  </Notice>
                )}
                {item.corrections.map(({ previousKey, correctedKey, reason, createdAt }, index) => (
                  <Notice key={index}>
                    {getKeyLabel(previousKey)} → {getKeyLabel(correctedKey)} on {formatDateTime(createdAt)}:{' '}
                    {reason}
                  </Notice>
                ))}
                <FrozenQuestionCard testId={testId} item={item} analysis={analysis} />
              </Stack>
            </Grid.Col>
            {isEditor && (
              <Grid.Col span={{ base: 12, md: 5.5 }}>
                <EditorActions testId={testId} item={item} onCorrected={onClose} />
              </Grid.Col>
            )}
          </Grid>
        )}
      </QueryContent>
    </Drawer>
  );
}
