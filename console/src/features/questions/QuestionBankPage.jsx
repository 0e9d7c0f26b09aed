import { Anchor, Button, Card, Group, SegmentedControl, Stack, TextInput } from '@mantine/core';
import { useState } from 'react';
import {
  IoAdd,
  IoCheckmarkDone,
  IoCloudUploadOutline,
  IoLibraryOutline,
  IoSearchOutline,
} from 'react-icons/io5';
import { Link, useSearchParams } from 'react-router';

import { formatCount } from '../../../../frontend/utils/numbers';
import { useStaffProfile } from '../../api/staffProfile';
import DataTable from '../../components/DataTable';
import DownloadMenu from '../../components/DownloadMenu';
import EmptyPlaceholder from '../../components/EmptyPlaceholder';
import PageHeader from '../../components/PageHeader';
import TwoLineCell from '../../components/TwoLineCell';
import { formatDate } from '../../utils/dates';
import { formatNounCount, LANGUAGE_LABELS } from '../../utils/labels';
import useDebouncedInput from '../../utils/useDebouncedInput';
import { useBankOverview, useBankQuestions } from './api';
import BankFilters from './BankFilters';
import { DIFFICULTY_LABELS, getStaffName, TYPE_LABELS } from './labels';
import ReviewStatusTag from './ReviewStatusTag';

const MAX_SEARCH_LENGTH = 200;

const COLUMNS = [
  {
    title: 'Question',
    render: ({ id, number, excerpt, exam, subject, topic }) => (
      <TwoLineCell
        title={
          <Anchor
            component={Link}
            to={`/questions/${id}`}
            inherit
            c="inherit"
            lineClamp={2}
            style={{ overflowWrap: 'anywhere' }}
          >
            {excerpt}
          </Anchor>
        }
        caption={[`Q${number}`, exam, subject, topic].filter(Boolean).join(' · ')}
      />
    ),
  },
  {
    title: 'Type',
    width: 130,
    render: ({ type, difficulty }) => (
      <TwoLineCell title={TYPE_LABELS[type]} caption={DIFFICULTY_LABELS[difficulty]} fontWeight={400} />
    ),
  },
  {
    title: 'Language',
    width: 130,
    render: ({ languages }) => languages.map((language) => LANGUAGE_LABELS[language]).join(', '),
  },
  {
    title: 'Author',
    width: 170,
    render: ({ author, updatedAt }) => (
      <TwoLineCell
        title={getStaffName(author)}
        caption={`Edited ${formatDate(updatedAt)}`}
        fontWeight={400}
      />
    ),
  },
  { title: 'Status', width: 170, render: ({ status }) => <ReviewStatusTag status={status} /> },
];

function ImportButton() {
  return (
    <Button
      component={Link}
      to="/questions/import"
      variant="default"
      leftSection={<IoCloudUploadOutline size={16} aria-hidden />}
    >
      Import
    </Button>
  );
}

function EmptyBank({ view, isFiltered, onClear }) {
  if (isFiltered) {
    return (
      <EmptyPlaceholder
        icon={IoSearchOutline}
        title="No question matches"
        message="Try fewer words or fewer filters."
      >
        <Button variant="default" onClick={onClear}>
          Clear filters
        </Button>
      </EmptyPlaceholder>
    );
  }
  if (view !== 'all') {
    const message =
      view === 'review'
        ? "Your colleagues' new and edited questions appear here."
        : 'Your questions appear here when a reviewer asks for changes.';
    return (
      <EmptyPlaceholder icon={IoCheckmarkDone} tone="success" title="You are up to date" message={message}>
        <Button variant="default" onClick={onClear}>
          Show all questions
        </Button>
      </EmptyPlaceholder>
    );
  }
  return (
    <EmptyPlaceholder
      icon={IoLibraryOutline}
      title="The bank is empty"
      message="Write the first question, or import a spreadsheet that you already have."
    >
      <ImportButton />
    </EmptyPlaceholder>
  );
}

function appendCount(label, count) {
  return count ? `${label} · ${formatCount(count)}` : label;
}

export default function QuestionBankPage() {
  const profile = useStaffProfile();
  const [searchParams, setSearchParams] = useSearchParams();
  const { view = 'all', search: initialSearch = '', ...filters } = Object.fromEntries(searchParams);
  const [searchInput, setSearchInput] = useState(initialSearch);
  const search = useDebouncedInput(searchInput);
  const viewFilters = {
    review: { awaitsMyReview: true },
    changes: { status: 'changes_requested', authorId: profile.id },
  };
  const params = { ...filters, ...viewFilters[view], search };
  const questionsQuery = useBankQuestions(params);
  const { data: overview } = useBankOverview();

  function updateSearchParams(changes) {
    const entries = Object.entries({ ...Object.fromEntries(searchParams), ...changes });
    setSearchParams(
      entries.filter(([, value]) => value),
      { replace: true },
    );
  }

  function changeSearch({ currentTarget: { value } }) {
    setSearchInput(value);
    updateSearchParams({ search: value });
  }

  function clearFilters() {
    setSearchInput('');
    setSearchParams({}, { replace: true });
  }

  return (
    <>
      <PageHeader
        title="Question bank"
        description={
          overview &&
          `${formatNounCount(overview.questionCount, 'question')}. A second expert reviews each one before it reaches a test.`
        }
      >
        <DownloadMenu label="Export" path="/staff/question-export" fileStem="questions" params={params} />
        <ImportButton />
        <Button component={Link} to="/questions/new" leftSection={<IoAdd size={18} aria-hidden />}>
          New question
        </Button>
      </PageHeader>
      <Card mb="md">
        <Stack gap="sm">
          <Group gap="xs">
            <TextInput
              type="search"
              flex="1 1 240px"
              aria-label="Search questions"
              placeholder="Search in English or Hindi, or by number, such as Q12"
              leftSection={<IoSearchOutline size={16} aria-hidden />}
              maxLength={MAX_SEARCH_LENGTH}
              value={searchInput}
              onChange={changeSearch}
            />
            <SegmentedControl
              aria-label="View"
              value={view}
              onChange={(value) => updateSearchParams({ view: value })}
              data={[
                { value: 'all', label: 'All' },
                { value: 'review', label: appendCount('To review', overview?.awaitingMyReviewCount) },
                { value: 'changes', label: appendCount('Returned to me', overview?.myChangesRequestedCount) },
              ]}
            />
          </Group>
          <BankFilters filters={filters} authors={overview?.authors} onChange={updateSearchParams} />
        </Stack>
      </Card>
      <DataTable
        query={questionsQuery}
        columns={COLUMNS}
        minWidth={900}
        empty={
          <EmptyBank
            view={view}
            isFiltered={Boolean(search) || Object.keys(filters).length > 0}
            onClear={clearFilters}
          />
        }
      />
    </>
  );
}
