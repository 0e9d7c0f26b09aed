import { Select, SimpleGrid } from '@mantine/core';

import { buildSelectOptions, EXAMS } from '../../../utils/labels';
import { useSyllabus } from '../api';
import { DIFFICULTY_LABELS, TYPE_LABELS } from '../labels';

/** An imported name may be outside the syllabus, and must stay selectable. */
function includeName(names, name) {
  return !name || names.includes(name) ? names : [name, ...names];
}

export default function ClassificationFields({ values, errors, canChangeExam, onChange }) {
  const unitsBySubject = useSyllabus().data?.[values.exam] ?? {};
  return (
    <SimpleGrid cols={{ base: 2, lg: canChangeExam ? 5 : 4 }} spacing="xs">
      {canChangeExam && (
        <Select
          label="Exam"
          data={EXAMS}
          allowDeselect={false}
          value={values.exam}
          onChange={(exam) => onChange({ exam, subject: '', topic: null })}
        />
      )}
      <Select
        label="Subject"
        placeholder="Choose"
        data={includeName(Object.keys(unitsBySubject), values.subject)}
        allowDeselect={false}
        value={values.subject || null}
        error={errors.subject}
        onChange={(subject) => onChange({ subject, topic: null })}
      />
      <Select
        key={values.subject}
        label="Unit"
        placeholder="Optional"
        searchable
        title={values.topic ?? undefined}
        styles={{ input: { textOverflow: 'ellipsis' } }}
        comboboxProps={{ width: 340, position: 'bottom-start' }}
        nothingFoundMessage={values.subject ? 'No such unit' : 'Choose a subject first'}
        data={includeName(unitsBySubject[values.subject] ?? [], values.topic)}
        value={values.topic}
        onChange={(topic) => onChange({ topic })}
      />
      <Select
        label="Type"
        data={buildSelectOptions(TYPE_LABELS)}
        allowDeselect={false}
        value={values.type}
        onChange={(type) => onChange({ type })}
      />
      <Select
        label="Difficulty"
        data={buildSelectOptions(DIFFICULTY_LABELS)}
        allowDeselect={false}
        value={values.difficulty}
        onChange={(difficulty) => onChange({ difficulty })}
      />
    </SimpleGrid>
  );
}
