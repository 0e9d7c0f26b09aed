import { Anchor, Button, Group, Select, Text, TextInput } from '@mantine/core';
import { useDebouncedValue } from '@mantine/hooks';
import { useState } from 'react';
import { IoAdd, IoSearch, IoTimerOutline } from 'react-icons/io5';
import { Link, useSearchParams } from 'react-router';

import { formatCount } from '../../../../frontend/utils/numbers';
import DataTable from '../../components/DataTable';
import EmptyPlaceholder from '../../components/EmptyPlaceholder';
import PageHeader from '../../components/PageHeader';
import { formatDateTime } from '../../utils/dates';
import { EXAMS } from '../questions/labels';
import { SEARCH_DELAY_MS, useTests } from './api';
import { formatFee, formatMarking, TEST_STATES } from './labels';
import TestStateTag from './TestStateTag';
import useIsEditor from './useIsEditor';

const STATE_OPTIONS = Object.entries(TEST_STATES).map(([value, { label }]) => ({ value, label }));

const COLUMNS = [
  {
    title: 'Test',
    render: (test) => (
      <>
        <Anchor component={Link} to={`/tests/${test.id}`} size="sm" fw={600}>
          {test.title}
        </Anchor>
        <Text size="xs" c="dimmed">
          {test.exam} · {test.durationMin} min · {formatMarking(test.marking)}
        </Text>
      </>
    ),
  },
  { title: 'State', render: (test) => <TestStateTag state={test.state} /> },
  { title: 'Starts (IST)', render: (test) => formatDateTime(test.startAt) },
  {
    title: 'Questions',
    align: 'right',
    render: ({ approvedCount, questionCount }) =>
      approvedCount < questionCount ? `${approvedCount} of ${questionCount} approved` : questionCount,
  },
  { title: 'Fee', align: 'right', render: (test) => formatFee(test.feeInr) },
  { title: 'Registered', align: 'right', render: (test) => formatCount(test.registeredCount) },
];

export default function TestsPage() {
  const isEditor = useIsEditor();
  const [searchParams, setSearchParams] = useSearchParams();
  const [search, setSearch] = useState('');
  const [debouncedSearch] = useDebouncedValue(search, SEARCH_DELAY_MS);
  const filters = { exam: searchParams.get('exam'), state: searchParams.get('state') };
  const testsQuery = useTests({ ...filters, search: debouncedSearch });

  function getFilterProps(name) {
    const onChange = (value) => {
      const entries = Object.entries({ ...filters, [name]: value });
      setSearchParams(
        entries.filter(([, entryValue]) => entryValue),
        { replace: true },
      );
    };
    return {
      value: filters[name],
      onChange,
      w: 160,
      clearable: true,
      clearButtonProps: { 'aria-label': `Clear ${name}` },
    };
  }

  function clearFilters() {
    setSearch('');
    setSearchParams({}, { replace: true });
  }

  const empty =
    filters.exam || filters.state || search ? (
      <EmptyPlaceholder icon={IoSearch} title="No test matches">
        <Button variant="default" onClick={clearFilters}>
          Clear filters
        </Button>
      </EmptyPlaceholder>
    ) : (
      <EmptyPlaceholder
        icon={IoTimerOutline}
        title="No tests yet"
        message="An editor creates a draft with New test, and experts then add its questions."
      />
    );

  return (
    <>
      <PageHeader title="Tests" description="Build a paper, have it reviewed, then open it for registration.">
        {isEditor && (
          <Button component={Link} to="/tests/new" leftSection={<IoAdd size={18} aria-hidden />}>
            New test
          </Button>
        )}
      </PageHeader>
      <Group gap="xs" mb="md">
        <TextInput
          aria-label="Search by title"
          placeholder="Search by title"
          leftSection={<IoSearch aria-hidden />}
          maxLength={120}
          flex="1 1 240px"
          value={search}
          onChange={(event) => setSearch(event.currentTarget.value)}
        />
        <Select aria-label="Exam" placeholder="All exams" data={EXAMS} {...getFilterProps('exam')} />
        <Select
          aria-label="State"
          placeholder="All states"
          data={STATE_OPTIONS}
          {...getFilterProps('state')}
        />
      </Group>
      <DataTable query={testsQuery} columns={COLUMNS} empty={empty} />
    </>
  );
}
