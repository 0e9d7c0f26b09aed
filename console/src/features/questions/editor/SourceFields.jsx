import { Group, Input, Radio, SegmentedControl, SimpleGrid, Stack, Textarea, TextInput } from '@mantine/core';
import { useRef, useState } from 'react';
import { flushSync } from 'react-dom';

import { OPTION_LETTERS } from '../../../../../frontend/utils/answerKeys';
import { buildSelectOptions, LANGUAGE_LABELS } from '../../../utils/labels';
import { useUploadFigure } from '../api';
import { listTextFields } from '../labels';
import InsertToolbar from './InsertToolbar';

const MAX_TEXT_LENGTH = 10_000;
const MAX_OPTION_LENGTH = 2_000;
const PARTIAL_NUMBER_PATTERN = /^-?[0-9]{0,9}(\.[0-9]{0,6})?$/;
const SOLUTION_INDEX = OPTION_LETTERS.length + 1;
const SOURCE_STYLES = {
  input: { fontFamily: "ui-monospace, Menlo, Consolas, monospace, 'Noto Sans Devanagari Variable'" },
};
const LAYOUT_OPTIONS = buildSelectOptions({ ...LANGUAGE_LABELS, both: 'Side by side' });

/** A bilingual question opens side by side, so that its reviewer reads both languages. */
function getInitialLayout(values) {
  if (!values.question_hi) return 'en';
  return values.question ? 'both' : 'hi';
}

function NumericKeyFields({ values, error, onChange }) {
  const getInputProps = (name) => ({
    value: values[name],
    onChange: ({ currentTarget: { value } }) =>
      PARTIAL_NUMBER_PATTERN.test(value) && onChange({ [name]: value }),
  });
  return (
    <SimpleGrid cols={2} spacing="xs">
      <TextInput label="Answer" placeholder="-2.5" error={error} {...getInputProps('numericMin')} />
      <TextInput
        label="Accept up to"
        placeholder="Leave empty for an exact answer"
        {...getInputProps('numericMax')}
      />
    </SimpleGrid>
  );
}

/** The texts in one language or both, and the key. `onLanguageChange` reports the language being edited. */
export default function SourceFields({ values, errors, onChange, onLanguageChange }) {
  const [layout, setLayout] = useState(() => getInitialLayout(values));
  const containerRef = useRef(null);
  const focusedInputRef = useRef(null);
  const upload = useUploadFigure();
  const languages = layout === 'both' ? Object.keys(LANGUAGE_LABELS) : [layout];

  function changeLayout(value) {
    setLayout(value);
    if (value !== 'both') onLanguageChange(value);
  }

  function insertSnippet({ before, after }) {
    const input = focusedInputRef.current?.isConnected
      ? focusedInputRef.current
      : containerRef.current.querySelector('textarea');
    const { name, value, selectionStart: start, selectionEnd: end } = input;
    flushSync(() =>
      onChange({
        [name]: value.slice(0, start) + before + value.slice(start, end) + after + value.slice(end),
      }),
    );
    input.focus();
    input.setSelectionRange(start + before.length, end + before.length);
  }

  function insertFigure(file) {
    upload.mutate(file, { onSuccess: ({ id }) => insertSnippet({ before: '![', after: `](upload:${id})` }) });
  }

  function pasteFigure(event) {
    const {
      files: [file],
      types,
    } = event.clipboardData;
    // Word and Excel copy a picture of the selection along with its text.
    if (file?.type.startsWith('image/') && !types.includes('text/plain')) {
      event.preventDefault();
      insertFigure(file);
    }
  }

  function renderInputs(fieldIndex, minRows) {
    const isOption = minRows === 1;
    return (
      <SimpleGrid cols={languages.length} spacing="xs" flex={1}>
        {languages.map((language) => {
          const { name, label } = listTextFields(language)[fieldIndex];
          return (
            <Textarea
              key={name}
              name={name}
              lang={language}
              {...{ [isOption ? 'aria-label' : 'label']: label }}
              placeholder={isOption && language === 'hi' && values.question ? 'Same as English' : undefined}
              autosize
              minRows={minRows}
              maxRows={16}
              maxLength={isOption ? MAX_OPTION_LENGTH : MAX_TEXT_LENGTH}
              styles={SOURCE_STYLES}
              value={values[name]}
              error={errors[name]}
              onChange={(event) => onChange({ [name]: event.currentTarget.value })}
              onPaste={pasteFigure}
              onFocus={(event) => {
                focusedInputRef.current = event.currentTarget;
                onLanguageChange(language);
              }}
            />
          );
        })}
      </SimpleGrid>
    );
  }

  return (
    <Stack ref={containerRef} gap="sm">
      <Group justify="space-between" gap="xs">
        <SegmentedControl
          aria-label="Language"
          data={LAYOUT_OPTIONS}
          value={layout}
          onChange={changeLayout}
        />
        <InsertToolbar isUploading={upload.isPending} onInsert={insertSnippet} onFigureFile={insertFigure} />
      </Group>
      {renderInputs(0, 4)}
      {values.type === 'single' ? (
        <Stack role="group" aria-label="Options" gap="xs">
          <Input.Label labelElement="div" mb={0}>
            Options, with the correct one selected
          </Input.Label>
          {OPTION_LETTERS.map((letter, index) => (
            <Group key={letter} wrap="nowrap" align="flex-start" gap="xs">
              <Radio
                name="correctIndex"
                label={letter}
                aria-label={`${letter} is correct`}
                color="var(--success)"
                size="md"
                fw={700}
                w={50}
                mt={5}
                checked={values.correctIndex === index}
                onChange={() => onChange({ correctIndex: index })}
              />
              {renderInputs(index + 1, 1)}
            </Group>
          ))}
          {errors.answer && <Input.Error>{errors.answer}</Input.Error>}
        </Stack>
      ) : (
        <NumericKeyFields values={values} error={errors.answer} onChange={onChange} />
      )}
      {renderInputs(SOLUTION_INDEX, 2)}
    </Stack>
  );
}
