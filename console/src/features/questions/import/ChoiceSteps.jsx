import { Group, Radio, SimpleGrid, Stack, Text } from '@mantine/core';
import { useState } from 'react';

import { OPTION_LETTERS } from '../../../../../frontend/utils/answerKeys';
import { useSyllabus } from '../api';
import StepCard from './StepCard';

export const KEY_FORMAT_LABELS = {
  letter: 'Letters, A to D',
  text: "The option's text",
  index0: 'Numbers from 0 (0 is A)',
  index1: 'Numbers from 1 (1 is A)',
};

/** `choices` is a list of `{ value, label, details }`. None is selected at first, so nothing is guessed. */
function ChoiceStep({ choices, initialValue = null, onChoose, ...stepProps }) {
  const [value, setValue] = useState(initialValue);
  return (
    <StepCard isComplete={value !== null} onContinue={() => onChoose(value)} {...stepProps}>
      <Radio.Group aria-label={stepProps.title} value={value} onChange={setValue}>
        <SimpleGrid cols={{ base: 1, md: choices.length === 3 ? 3 : 2 }} spacing="sm">
          {choices.map((choice) => (
            <Radio.Card
              key={choice.value}
              value={choice.value}
              p="md"
              display="flex"
              bd={`1px solid var(--${choice.value === value ? 'primary' : 'outline'})`}
            >
              <Group wrap="nowrap" align="flex-start">
                <Radio.Indicator mt={2} />
                <Stack gap="xs">
                  <Text fw={700}>{choice.label}</Text>
                  {choice.details}
                </Stack>
              </Group>
            </Radio.Card>
          ))}
        </SimpleGrid>
      </Radio.Group>
    </StepCard>
  );
}

function KeyExample({ example: { row, question, key, options, readings }, keyFormat }) {
  const index = readings[keyFormat];
  return (
    <div>
      <Text size="xs" c="dimmed" lineClamp={2}>
        Row {row}: {question}
      </Text>
      <Text size="sm" lineClamp={2}>
        “{key}” means{' '}
        <b>{index === undefined ? 'no option' : `${OPTION_LETTERS[index]}. ${options[index]}`}</b>
      </Text>
    </div>
  );
}

export function KeyFormatStep({ questionImport: { analysis }, onAnswer, ...stepProps }) {
  const { keyExamples, possibleKeyFormats, inputReason, keyFormat } = analysis;
  const formats = Object.keys(KEY_FORMAT_LABELS).filter(
    (format) => possibleKeyFormats.includes(format) || keyExamples.some(({ readings }) => format in readings),
  );
  return (
    <ChoiceStep
      title="How are the answers written?"
      description={`${inputReason ?? ''} Choose the reading that gives the correct options.`}
      initialValue={keyFormat}
      choices={formats.map((format) => ({
        value: format,
        label: KEY_FORMAT_LABELS[format],
        details: keyExamples.map((example) => (
          <KeyExample key={example.row} example={example} keyFormat={format} />
        )),
      }))}
      onChoose={(value) => onAnswer({ keyFormat: value })}
      {...stepProps}
    />
  );
}

export function SheetStep({ questionImport: { analysis }, onAnswer, ...stepProps }) {
  return (
    <ChoiceStep
      title="Which sheet holds the questions?"
      description="One sheet is imported at a time. Upload the file again for each other sheet."
      initialValue={analysis.sheet}
      choices={analysis.sheets.map((sheet) => ({ value: sheet, label: sheet }))}
      onChoose={(sheet) => onAnswer({ sheet, headerRow: null, columns: null, keyFormat: null })}
      {...stepProps}
    />
  );
}

export function SubjectStep({ questionImport: { exam, analysis }, onAnswer, ...stepProps }) {
  const subjects = Object.keys(useSyllabus().data?.[exam] ?? {});
  return (
    <ChoiceStep
      title="Which subject are these questions in?"
      description={`${analysis.inputReason} For several subjects, add a subject column and upload it again.`}
      choices={subjects.map((subject) => ({ value: subject, label: subject }))}
      onChoose={(defaultSubject) => onAnswer({ defaultSubject })}
      {...stepProps}
    />
  );
}
