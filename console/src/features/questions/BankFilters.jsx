import { Select, SimpleGrid } from '@mantine/core';

import { buildSelectOptions, EXAMS, LANGUAGE_LABELS } from '../../utils/labels';
import { useSyllabus } from './api';
import { DIFFICULTY_LABELS, getStaffName, STATUS_LABELS } from './labels';

export default function BankFilters({ filters, authors = [], hiddenNames = [], onChange }) {
  const { data: syllabus = {} } = useSyllabus();
  const subjectUnits = Object.entries(syllabus)
    .filter(([exam]) => !filters.exam || exam === filters.exam)
    .flatMap(([, unitsBySubject]) => Object.entries(unitsBySubject));
  const units = subjectUnits
    .filter(([subject]) => !filters.subject || subject === filters.subject)
    .flatMap(([, names]) => names);
  const selects = [
    { name: 'exam', label: 'Exam', data: EXAMS, resets: { subject: null, topic: null } },
    {
      name: 'subject',
      label: 'Subject',
      data: [...new Set(subjectUnits.map(([subject]) => subject))],
      resets: { topic: null },
    },
    {
      name: 'topic',
      label: 'Unit',
      data: [...new Set(units)],
      searchable: true,
      comboboxProps: { width: 340, position: 'bottom-start' },
    },
    { name: 'difficulty', label: 'Difficulty', data: buildSelectOptions(DIFFICULTY_LABELS) },
    { name: 'language', label: 'Language', data: buildSelectOptions(LANGUAGE_LABELS) },
    { name: 'status', label: 'Status', data: buildSelectOptions(STATUS_LABELS) },
    {
      name: 'authorId',
      label: 'Author',
      data: authors.map((author) => ({ value: author.id, label: getStaffName(author) })),
      searchable: true,
    },
  ].filter(({ name }) => !hiddenNames.includes(name));

  return (
    <SimpleGrid cols={{ base: 2, sm: 4, lg: selects.length }} spacing="xs">
      {selects.map(({ name, resets, ...selectProps }) => (
        <Select
          key={name}
          placeholder="All"
          clearable
          clearButtonProps={{ 'aria-label': `Clear ${selectProps.label.toLowerCase()}` }}
          value={filters[name] ?? null}
          onChange={(value) => onChange({ ...resets, [name]: value })}
          {...selectProps}
        />
      ))}
    </SimpleGrid>
  );
}
