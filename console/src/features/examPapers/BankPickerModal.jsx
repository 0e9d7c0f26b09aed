import { Button, Checkbox, Group, Modal, ScrollArea, Stack, Text, TextInput } from '@mantine/core';
import { useSet } from '@mantine/hooks';
import { useState } from 'react';
import { IoSearch } from 'react-icons/io5';

import DataTable from '../../components/DataTable';
import EmptyPlaceholder from '../../components/EmptyPlaceholder';
import { ErrorNotice } from '../../components/Notice';
import StatusTag from '../../components/StatusTag';
import { formatNounCount } from '../../utils/labels';
import useDebouncedInput from '../../utils/useDebouncedInput';
import BankFilters from '../questions/BankFilters';
import ReviewStatusTag from '../questions/ReviewStatusTag';
import { useCandidateQuestions, useTestAction } from './api';
import QuestionDescription from './QuestionDescription';

export default function BankPickerModal({ test, paperQuestions, onClose }) {
  const [filters, setFilters] = useState({ exam: test.exam });
  const [includesUsed, setIncludesUsed] = useState(false);
  const [search, setSearch] = useState('');
  const debouncedSearch = useDebouncedInput(search);
  const bankQuery = useCandidateQuestions(test.id, { ...filters, includesUsed, search: debouncedSearch });
  const selectedIds = useSet();
  const add = useTestAction(test.id, 'questions', { successMessage: 'Questions added.', onSuccess: onClose });
  const paperIds = new Set(paperQuestions.map(({ id }) => id));
  const selectableIds = (bankQuery.data ?? []).map(({ id }) => id).filter((id) => !paperIds.has(id));

  function getCheckboxProps(ids) {
    const checked = ids.length > 0 && ids.every((id) => selectedIds.has(id));
    return {
      checked,
      onChange: () => ids.forEach((id) => (checked ? selectedIds.delete(id) : selectedIds.add(id))),
    };
  }

  const columns = [
    {
      title: 'Select',
      width: 48,
      header: <Checkbox aria-label="Select all shown" {...getCheckboxProps(selectableIds)} />,
      render: ({ id, number }) => (
        <Checkbox aria-label={`Select Q${number}`} disabled={paperIds.has(id)} {...getCheckboxProps([id])} />
      ),
    },
    {
      title: 'Question',
      render: (question) => (
        <>
          <Text size="sm" lineClamp={2}>
            <b>Q{question.number}</b> {question.excerpt}
          </Text>
          <QuestionDescription question={question} showsReuse />
        </>
      ),
    },
    {
      title: 'Status',
      align: 'right',
      render: ({ id, status }) =>
        paperIds.has(id) ? (
          <StatusTag tone="primary">In this test</StatusTag>
        ) : (
          <ReviewStatusTag status={status} />
        ),
    },
  ];

  return (
    <Modal
      opened
      title={`Pick from the ${test.exam} bank`}
      size={1040}
      closeOnClickOutside={false}
      onClose={onClose}
    >
      <Stack gap="sm">
        <TextInput
          aria-label="Search the bank"
          placeholder="Search the text and options"
          leftSection={<IoSearch aria-hidden />}
          maxLength={200}
          data-autofocus
          value={search}
          onChange={(event) => setSearch(event.currentTarget.value)}
        />
        <BankFilters
          filters={filters}
          hiddenNames={['exam', 'authorId']}
          onChange={(changes) => setFilters({ ...filters, ...changes })}
        />
        <ScrollArea h="50vh">
          <DataTable
            query={bankQuery}
            columns={columns}
            empty={
              <EmptyPlaceholder
                icon={IoSearch}
                title="No question matches"
                message="Clear a filter, include questions from other tests, or import new ones."
              />
            }
          />
        </ScrollArea>
        <ErrorNotice error={add.error} />
        <Group gap="xs">
          <Checkbox
            label="Include questions from other tests"
            flex={1}
            checked={includesUsed}
            onChange={(event) => setIncludesUsed(event.currentTarget.checked)}
          />
          <Button variant="default" onClick={onClose}>
            Back
          </Button>
          <Button
            disabled={selectedIds.size === 0}
            loading={add.isPending}
            onClick={() => add.mutate({ questionIds: [...selectedIds] })}
          >
            Add {formatNounCount(selectedIds.size, 'question')}
          </Button>
        </Group>
      </Stack>
    </Modal>
  );
}
