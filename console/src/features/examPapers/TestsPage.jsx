import { Button, Group, Select, TextInput } from '@mantine/core';
import { useState } from 'react';
import { IoAdd, IoSearch, IoTimerOutline } from 'react-icons/io5';
import { Link, useSearchParams } from 'react-router';

import { useIsEditor } from '../../api/staffProfile';
import DataTable from '../../components/DataTable';
import EmptyPlaceholder from '../../components/EmptyPlaceholder';
import PageHeader from '../../components/PageHeader';
import { buildSelectOptions, EXAMS } from '../../utils/labels';
import useDebouncedInput from '../../utils/useDebouncedInput';
import { useTests } from './api';
import { TEST_STATES } from './labels';
import { TEST_COLUMNS } from './testColumns';

const STATE_OPTIONS = buildSelectOptions(TEST_STATES);

export default function TestsPage() {
  const isEditor = useIsEditor();
  const [searchParams, setSearchParams] = useSearchParams();
  const [search, setSearch] = useState('');
  const debouncedSearch = useDebouncedInput(search);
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
      <DataTable query={testsQuery} columns={TEST_COLUMNS} empty={empty} />
    </>
  );
}
