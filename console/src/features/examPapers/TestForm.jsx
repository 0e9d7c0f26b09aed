import { Button, Checkbox, NumberInput, Select, SimpleGrid, Stack, Text, TextInput } from '@mantine/core';
import { useForm } from '@mantine/form';
import { Link, Navigate } from 'react-router';

import Notice, { ErrorNotice } from '../../components/Notice';
import PageHeader from '../../components/PageHeader';
import SectionCard from '../../components/SectionCard';
import UnsavedChangesGuard from '../../components/UnsavedChangesGuard';
import { formatDateTime } from '../../utils/dates';
import { EXAMS } from '../../utils/labels';
import { useSaveTest } from './api';
import IstTimeInput, { formatTimeInput, parseTimeInput } from './IstTimeInput';
import PayoutTable from './PayoutTable';
import PrizeFields from './PrizeFields';
import {
  buildExistingTestValues,
  buildNewTestValues,
  buildPresetValues,
  buildTestRequest,
  calculateEndMs,
  TEST_FORM_RULES,
} from './testFormValues';

function PaperFields({ form, presets, test }) {
  const isScheduled = Boolean(test) && test.state !== 'draft';
  const isExamFixed = test?.questionCount > 0;
  const presetOptions = presets.map(({ name, label, exam, sections }) => ({
    value: name,
    label: `${label}, ${sections.reduce((sum, section) => sum + section.expectedCount, 0)} questions`,
    disabled: isExamFixed && exam !== test.exam,
  }));

  function selectPreset(name) {
    const preset = presets.find((candidate) => candidate.name === name);
    form.setValues(preset ? buildPresetValues(preset) : { preset: '' });
  }

  return (
    <SectionCard title="Paper">
      <TextInput label="Title" maxLength={120} {...form.getInputProps('title')} />
      <TextInput
        label="Hindi title (optional)"
        lang="hi"
        maxLength={120}
        {...form.getInputProps('titleHi')}
      />
      <SimpleGrid cols={2}>
        <Select
          label="Exam pattern"
          data={[...presetOptions, { value: '', label: 'Custom' }]}
          allowDeselect={false}
          disabled={isScheduled}
          value={form.values.preset}
          onChange={selectPreset}
        />
        <Select
          label="Exam"
          data={EXAMS}
          allowDeselect={false}
          disabled={isExamFixed}
          value={form.values.exam}
          onChange={(exam) => form.setValues({ exam, preset: '' })}
        />
        <TextInput
          label="Marks for a correct answer"
          disabled={test?.areTermsFrozen}
          {...form.getInputProps('marking.correct')}
        />
        <TextInput
          label="Marks for a wrong answer"
          disabled={test?.areTermsFrozen}
          {...form.getInputProps('marking.wrong')}
        />
      </SimpleGrid>
      <Checkbox
        label="Full syllabus"
        description="Every question must then have a syllabus unit."
        disabled={isScheduled}
        {...form.getInputProps('isFullSyllabus', { type: 'checkbox' })}
      />
      <Checkbox
        label="Shuffle questions"
        description="Each student gets their own order within each subject."
        {...form.getInputProps('isShuffled', { type: 'checkbox' })}
      />
    </SectionCard>
  );
}

function ScheduleFields({ form, disabled }) {
  const endMs = calculateEndMs(form.values);

  form.watch('startAt', ({ previousValue, value }) => {
    const resultsMs =
      parseTimeInput(form.getValues().resultsAt) + parseTimeInput(value) - parseTimeInput(previousValue);
    if (!Number.isNaN(resultsMs)) form.setFieldValue('resultsAt', formatTimeInput(resultsMs));
  });

  return (
    <SectionCard
      title="Schedule"
      description={disabled && 'To move a scheduled test, use Reschedule on its page.'}
    >
      <SimpleGrid cols={2}>
        <IstTimeInput label="Start" disabled={disabled} {...form.getInputProps('startAt')} />
        <NumberInput
          label="Duration in minutes"
          allowDecimal={false}
          allowNegative={false}
          hideControls
          disabled={disabled}
          {...form.getInputProps('durationMin')}
        />
        <IstTimeInput label="Results" disabled={disabled} {...form.getInputProps('resultsAt')} />
      </SimpleGrid>
      <Text size="sm" c="dimmed">
        {!Number.isNaN(endMs) && `The test ends on ${formatDateTime(endMs)} IST. `}
        Students can challenge the key between the end and the results.
      </Text>
    </SectionCard>
  );
}

/** Edits `test`, or creates one when it is undefined. */
export default function TestForm({ test, presets }) {
  const saveTest = useSaveTest(test?.id);
  const form = useForm({
    initialValues: test ? buildExistingTestValues(test) : buildNewTestValues(presets[0]),
    validate: TEST_FORM_RULES,
  });
  // `form.isDirty` reads per-field flags, which `form.setValues` leaves stale.
  const changedNames = Object.keys(form.values).filter(
    (name) => JSON.stringify(form.values[name]) !== JSON.stringify(form.getInitialValues()[name]),
  );
  const parentLink = test ? { label: test.title, to: `/tests/${test.id}` } : null;

  function submit(values) {
    // An update sends only its own changes, so that it keeps what a colleague changed meanwhile.
    const entries = Object.entries(buildTestRequest(values)).filter(
      ([name]) => !test || changedNames.includes(name),
    );
    saveTest.mutate(Object.fromEntries(entries));
  }

  if (saveTest.isSuccess)
    return <Navigate to={`/tests/${saveTest.data.id}`} replace state={{ isSaved: true }} />;
  return (
    <form
      noValidate
      onSubmit={form.onSubmit(submit, (errors) => form.getInputNode(Object.keys(errors)[0])?.focus())}
    >
      <UnsavedChangesGuard isDirty={changedNames.length > 0} />
      <PageHeader
        title={test ? 'Edit test' : 'New test'}
        breadcrumbs={[{ label: 'Tests', to: '/tests' }, parentLink].filter(Boolean)}
      >
        <Button variant="default" component={Link} to={parentLink?.to ?? '/tests'}>
          Cancel
        </Button>
        <Button type="submit" loading={saveTest.isPending}>
          {test ? 'Save' : 'Create draft'}
        </Button>
      </PageHeader>
      <Stack>
        <ErrorNotice error={saveTest.error} />
        {test?.areTermsFrozen && (
          <Notice>A student has registered, so the fee, marking and prizes are fixed.</Notice>
        )}
        <SimpleGrid cols={{ base: 1, lg: 2 }}>
          <Stack>
            <PaperFields form={form} presets={presets} test={test} />
            <ScheduleFields form={form} disabled={Boolean(test) && test.state !== 'draft'} />
          </Stack>
          <Stack>
            <SectionCard title="Fee and prizes">
              <PrizeFields form={form} disabled={test?.areTermsFrozen} />
            </SectionCard>
            <SectionCard title="Fees against payout">
              {form.isValid('feeInr') && form.isValid('prizeBands') ? (
                <PayoutTable feeInr={form.values.feeInr} prizeBands={form.values.prizeBands} />
              ) : (
                <Text size="sm" c="dimmed">
                  Complete the fee and every band to see the projection. A higher band cannot pay less.
                </Text>
              )}
            </SectionCard>
          </Stack>
        </SimpleGrid>
      </Stack>
    </form>
  );
}
