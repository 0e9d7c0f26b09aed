import { Mark, SimpleGrid, Stack, Text } from '@mantine/core';

import { getToneStyle } from '../../../theme/tones';
import { listDraftChanges } from './draftValues';

function splitWords(text) {
  return text.split(/(\s+)/);
}

function countCommonWords(words, otherWords) {
  const index = words.findIndex((word, wordIndex) => word !== otherWords[wordIndex]);
  return index < 0 ? words.length : index;
}

/** Marks the span of `text` between what it shares with `otherText` at the start and at the end. */
function ChangedText({ label, text, otherText, tone }) {
  const [words, otherWords] = [text, otherText].map(splitWords);
  const startIndex = countCommonWords(words, otherWords);
  const endIndex =
    words.length -
    countCommonWords(words.slice(startIndex).reverse(), otherWords.slice(startIndex).reverse());
  return (
    <Text
      size="sm"
      p="xs"
      bdrs="md"
      bg="var(--insetBackground)"
      style={{ whiteSpace: 'pre-wrap', overflowWrap: 'anywhere' }}
    >
      <Text span display="block" size="xs" c="dimmed">
        {label}
      </Text>
      {words.slice(0, startIndex).join('')}
      <Mark fw={600} style={getToneStyle(tone)}>
        {words.slice(startIndex, endIndex).join('')}
      </Mark>
      {words.slice(endIndex).join('') || (!text && '(empty)')}
    </Text>
  );
}

export default function DraftChanges({ previousDraft, draft, beforeLabel = 'Before', afterLabel = 'After' }) {
  return (
    <Stack gap="xs">
      {listDraftChanges(previousDraft, draft).map(({ label, before, after }) => (
        <div key={label}>
          <Text fz={13} fw={600} mb={4}>
            {label}
          </Text>
          <SimpleGrid cols={2} spacing="xs">
            <ChangedText label={beforeLabel} text={before} otherText={after} tone="danger" />
            <ChangedText label={afterLabel} text={after} otherText={before} tone="success" />
          </SimpleGrid>
        </div>
      ))}
    </Stack>
  );
}
