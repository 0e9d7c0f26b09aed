import {
  Button,
  Card,
  Checkbox,
  Group,
  Loader,
  SimpleGrid,
  Stack,
  Text,
  Textarea,
  TextInput,
  Title,
} from '@mantine/core';
import { isNotEmpty, useForm } from '@mantine/form';

import { OPTION_LETTERS } from '../../../../frontend/utils/answerKeys';
import { formatCount, formatRupees } from '../../../../frontend/utils/numbers';
import { ErrorNotice } from '../../components/Notice';
import useDebouncedInput from '../../utils/useDebouncedInput';
import { useCorrectionPreview, useCorrectKey } from './api';

const MAX_REASON_LENGTH = 1000;
const DECIMAL_PATTERN = /^-?[0-9]*\.?[0-9]+$/;

function getKeyValues({ acceptedChoices, numericMin, numericMax, isVoided }) {
  return {
    choices: acceptedChoices.map(String),
    numericMin: numericMin ?? '',
    numericMax: numericMax === numericMin ? '' : numericMax,
    isVoided,
  };
}

function validateBound(value, { isVoided }) {
  return isVoided || value.trim() === '' || DECIMAL_PATTERN.test(value.trim()) ? null : 'Enter a number.';
}

function validateUpperBound(value, values) {
  const isBelowMinimum = value.trim() !== '' && Number(value) < Number(values.numericMin);
  return (
    validateBound(value, values) ?? (isBelowMinimum && !values.isVoided ? 'This is below the answer.' : null)
  );
}

/** Returns the request fields for the key in `values`, or null if that key is incomplete. */
function buildKeyFields(type, values) {
  if (values.isVoided) return { isVoided: true };
  if (type === 'single') {
    return values.choices.length > 0 ? { acceptedChoices: values.choices.map(Number).sort() } : null;
  }
  const numericMin = values.numericMin.trim();
  if (!DECIMAL_PATTERN.test(numericMin) || validateUpperBound(values.numericMax, values)) return null;
  return { numericMin, numericMax: values.numericMax.trim() || numericMin };
}

function buildKeyChange(item, values) {
  const fields = buildKeyFields(item.type, values);
  const currentFields = buildKeyFields(item.type, getKeyValues(item.key));
  const isChanged = fields !== null && JSON.stringify(fields) !== JSON.stringify(currentFields);
  return isChanged ? { questionId: item.questionId, ...fields } : null;
}

function PreviewFigures({ preview }) {
  const figures = {
    'Scores rise': preview.raisedScoreCount,
    'Scores fall': preview.loweredScoreCount,
    'Ranks change': preview.changedRankCount,
    'Prizes change': preview.changedPrizeCount,
  };
  return (
    <Stack
      role="status"
      aria-label="Effect of the correction"
      gap="xs"
      p="sm"
      bdrs="md"
      bg="var(--insetBackground)"
    >
      <SimpleGrid cols={4} spacing={4} ta="center">
        {Object.entries(figures).map(([label, count]) => (
          <div key={label}>
            <Text fz={20} fw={800}>
              {formatCount(count)}
            </Text>
            <Text size="xs" c="dimmed">
              {label}
            </Text>
          </div>
        ))}
      </SimpleGrid>
      <Text size="sm" ta="center">
        Payout: {formatRupees(preview.currentPayoutInr)} → {formatRupees(preview.correctedPayoutInr)}
      </Text>
    </Stack>
  );
}

export default function CorrectionForm({ testId, item, onCorrected }) {
  const form = useForm({
    initialValues: { ...getKeyValues(item.key), reason: '' },
    validateInputOnBlur: ['numericMin', 'numericMax'],
    validate: {
      numericMin: validateBound,
      numericMax: validateUpperBound,
      reason: isNotEmpty('This is required.'),
    },
  });
  const change = buildKeyChange(item, form.values);
  const changeJson = JSON.stringify(change);
  const settledChangeJson = useDebouncedInput(changeJson);
  const previewQuery = useCorrectionPreview(testId, changeJson === settledChangeJson ? change : null);
  const correctKey = useCorrectKey(testId);
  const { isVoided } = form.values;

  return (
    <Card
      component="form"
      onSubmit={form.onSubmit(({ reason }) =>
        correctKey.mutate({ ...change, reason }, { onSuccess: onCorrected }),
      )}
    >
      <Stack gap="sm">
        <Title order={2}>Correct the key</Title>
        {item.type === 'single' ? (
          <Checkbox.Group label="Accepted options" {...form.getInputProps('choices')}>
            <Group mt={6} gap="xl">
              {OPTION_LETTERS.map((letter, choice) => (
                <Checkbox key={letter} value={String(choice)} label={letter} disabled={isVoided} />
              ))}
            </Group>
          </Checkbox.Group>
        ) : (
          <Group grow align="flex-start">
            <TextInput label="Answer" disabled={isVoided} {...form.getInputProps('numericMin')} />
            <TextInput
              label="Up to (for a range)"
              disabled={isVoided}
              {...form.getInputProps('numericMax')}
            />
          </Group>
        )}
        <Checkbox
          label="Void the question: everyone gets full marks"
          {...form.getInputProps('isVoided', { type: 'checkbox' })}
        />
        {change === null && (
          <Text size="sm" c="dimmed">
            Change the key to see how scores, ranks and prizes would move.
          </Text>
        )}
        {change !== null && previewQuery.isPending && (
          <Loader size="sm" mx="auto" my={34} role="progressbar" aria-label="Calculating the effect" />
        )}
        {previewQuery.data && <PreviewFigures preview={previewQuery.data} />}
        <ErrorNotice error={previewQuery.error} />
        <Textarea
          label="Reason"
          description="Every participant sees it. It also accepts the open challenges to this question."
          autosize
          minRows={2}
          maxLength={MAX_REASON_LENGTH}
          {...form.getInputProps('reason')}
        />
        <Button type="submit" disabled={!previewQuery.data} loading={correctKey.isPending}>
          Correct and score again
        </Button>
      </Stack>
    </Card>
  );
}
