import { Button, Card, Stack } from '@mantine/core';
import { useHotkeys } from '@mantine/hooks';
import { useState } from 'react';
import { useLocation } from 'react-router';

import Notice, { ErrorNotice } from '../../../components/Notice';
import PageHeader from '../../../components/PageHeader';
import StatusTag from '../../../components/StatusTag';
import UnsavedChangesGuard from '../../../components/UnsavedChangesGuard';
import useDebouncedInput from '../../../utils/useDebouncedInput';
import { useQuestionPreview, useSaveQuestion } from '../api';
import { buildBreadcrumbs } from '../breadcrumbs';
import { FIELD_LABELS } from '../labels';
import PhonePreview, { PreviewLayout } from '../PhonePreview';
import ReviewStatusTag from '../ReviewStatusTag';
import ClassificationFields from './ClassificationFields';
import { buildBlankDraft, convertDraftToValues, convertValuesToDraft } from './draftValues';
import { ConflictCard, DuplicateNotice, ReviewNotice } from './EditorNotices';
import QuestionMenu from './QuestionMenu';
import ReviewActions from './ReviewActions';
import SourceFields from './SourceFields';
import useUnsavedEdit from './useUnsavedEdit';

/**
 * Edits and reviews `question`, or writes a new one when it is undefined.
 * `navigation` goes before the header's actions, and `children` above the form.
 */
export default function QuestionEditor({
  question,
  test,
  title,
  navigation,
  nextReviewPath,
  onCreated,
  children,
}) {
  const { state: locationState } = useLocation();
  const savedDraft =
    question?.draft ??
    buildBlankDraft({ ...locationState?.classification, ...(test && { exam: test.exam }) });
  const edit = useUnsavedEdit(
    question?.id ?? `new:${test?.id}`,
    convertDraftToValues(savedDraft),
    question?.revision,
  );
  const { values, isDirty, hasConflict } = edit;
  const draft = convertValuesToDraft(values);
  const draftJson = useDebouncedInput(JSON.stringify(draft));
  const previewQuery = useQuestionPreview({ draft: JSON.parse(draftJson), questionId: question?.id });
  const preview = previewQuery.data;
  const save = useSaveQuestion(question?.id);
  const [language, setLanguage] = useState('en');

  // An empty field is not an error until the author tries to save.
  const isRefused = save.error?.code === 'invalid_question';
  const visibleErrors = (preview?.errors ?? []).filter(({ field }) => isRefused || values[field]);
  const errors = Object.fromEntries(visibleErrors.map(({ field, message }) => [field, message]));
  const canResubmit = question?.status === 'changes_requested' && !question.canReview;
  const canSave = isDirty || !question || canResubmit;

  function saveQuestion() {
    if (!canSave || hasConflict || save.isPending) return;
    save.mutate(
      { revision: edit.revision, draft },
      {
        onSuccess(savedQuestion) {
          edit.discardChanges();
          onCreated?.(savedQuestion);
        },
      },
    );
  }

  useHotkeys([['mod+S', saveQuestion]], []);

  return (
    <>
      <PageHeader title={title} breadcrumbs={buildBreadcrumbs(test)}>
        {isDirty ? (
          <StatusTag>Unsaved changes</StatusTag>
        ) : (
          question && <ReviewStatusTag status={question.status} />
        )}
        {navigation}
        {question && (
          <QuestionMenu
            question={question}
            test={test}
            onRestore={(oldDraft) => edit.changeValues(convertDraftToValues(oldDraft))}
          />
        )}
        {canSave && (
          <Button loading={save.isPending} disabled={hasConflict} onClick={saveQuestion}>
            {isDirty || !question ? 'Save for review' : 'Resubmit unchanged'}
          </Button>
        )}
        {!canSave && question.canReview && (
          <ReviewActions question={question} nextReviewPath={nextReviewPath} />
        )}
      </PageHeader>
      <PreviewLayout>
        <Stack gap="sm">
          {children}
          {hasConflict && !save.isPending && <ConflictCard question={question} draft={draft} edit={edit} />}
          {question && !hasConflict && <ReviewNotice question={question} isDirty={isDirty} />}
          <Card>
            <Stack component="fieldset" disabled={save.isPending} bd={0} p={0} m={0} miw={0}>
              <ClassificationFields
                values={values}
                errors={errors}
                canChangeExam={!question && !test}
                onChange={edit.changeValues}
              />
              <SourceFields
                values={values}
                errors={errors}
                onChange={edit.changeValues}
                onLanguageChange={setLanguage}
              />
            </Stack>
          </Card>
          {isRefused && visibleErrors.length > 0 && (
            <Notice tone="danger">
              Fix before saving: {visibleErrors.map(({ field }) => FIELD_LABELS[field]).join(', ')}.
            </Notice>
          )}
          {preview?.warnings.map(({ field, message }) => (
            <Notice key={field} tone="warning">
              {message}
            </Notice>
          ))}
          <DuplicateNotice duplicates={preview?.duplicates} />
          <ErrorNotice error={previewQuery.error} />
        </Stack>
        <PhonePreview
          draft={draft}
          rendered={preview}
          language={language}
          onLanguageChange={setLanguage}
          caption={title}
          marking={test?.marking}
          placeholder={
            previewQuery.isPending ? 'Typesetting…' : 'Start typing to see the question as a student will.'
          }
        />
      </PreviewLayout>
      <UnsavedChangesGuard isDirty={isDirty} onDiscard={edit.discardChanges} />
    </>
  );
}
