import { Box, Card, Divider, Group, Progress, SegmentedControl, Stack, Text, Title } from '@mantine/core';
import { useState } from 'react';

import { OPTION_LETTERS } from '../../../../frontend/utils/answerKeys';
import { formatCount } from '../../../../frontend/utils/numbers';
import QueryContent from '../../components/QueryContent';
import RichText from '../../components/RichText';
import StatusTag from '../../components/StatusTag';
import { LANGUAGE_LABELS } from '../../utils/labels';
import { useFrozenQuestion } from './api';
import { calculatePercent, getKeyLabel } from './labels';

function OptionRow({ item, choice, value, analysis }) {
  const isAccepted = !item.key.isVoided && item.key.acceptedChoices.includes(choice);
  const percent = calculatePercent(item.choiceCounts[choice], analysis.participantCount);
  const upperAnswerCount = item.upperChoiceCounts.reduce((sum, count) => sum + count, 0);
  return (
    <Group wrap="nowrap" p="sm" bdrs="md" bd={`1px solid var(--${isAccepted ? 'success' : 'outline'})`}>
      <Text fw={700}>{OPTION_LETTERS[choice]}</Text>
      <Box flex={1} miw={0}>
        <RichText value={value} />
      </Box>
      {isAccepted && <StatusTag tone="success">Key</StatusTag>}
      {analysis.hasStatistics && (
        <Stack gap={4} w={168} flex="none">
          <Progress aria-label={`Share who chose ${OPTION_LETTERS[choice]}`} value={percent} />
          <Text size="xs" c="dimmed">
            All {percent}% · top 27%: {calculatePercent(item.upperChoiceCounts[choice], upperAnswerCount)}%
          </Text>
        </Stack>
      )}
    </Group>
  );
}

export default function FrozenQuestionCard({ testId, item, analysis }) {
  const [chosenLanguage, setChosenLanguage] = useState(null);

  function renderQuestion({ content, solution }) {
    const languages = Object.keys(content);
    const language = chosenLanguage ?? languages[0];
    const skippedCount = analysis.participantCount - item.correctCount - item.wrongCount;
    return (
      <Stack gap="sm">
        {languages.length > 1 && (
          <SegmentedControl
            aria-label="Language"
            w="fit-content"
            value={language}
            onChange={setChosenLanguage}
            data={languages.map((value) => ({ value, label: LANGUAGE_LABELS[value] }))}
          />
        )}
        <RichText value={content[language].text} fontSize={16} />
        {content[language].options.map((value, choice) => (
          <OptionRow key={choice} item={item} choice={choice} value={value} analysis={analysis} />
        ))}
        <Text size="sm" c="dimmed">
          Key: {getKeyLabel(item.key)}
          {analysis.hasStatistics &&
            ` · ${formatCount(item.correctCount)} correct · ${formatCount(item.wrongCount)} wrong · ${formatCount(skippedCount)} skipped`}
        </Text>
        {solution[language]?.length > 0 && (
          <>
            <Divider />
            <Title order={2}>Solution</Title>
            <RichText value={solution[language]} />
          </>
        )}
      </Stack>
    );
  }

  return (
    <Card>
      <QueryContent query={useFrozenQuestion(testId, item.questionId)}>{renderQuestion}</QueryContent>
    </Card>
  );
}
