import { ActionIcon, Menu } from '@mantine/core';
import { useState } from 'react';
import { IoAdd, IoEllipsisHorizontal, IoTimeOutline, IoTrashOutline } from 'react-icons/io5';
import { Link, useNavigate } from 'react-router';

import { hasRole, useStaffProfile } from '../../../api/staffProfile';
import ConfirmModal from '../../../components/ConfirmModal';
import { useDeleteQuestion } from '../api';
import RevisionsDrawer from './RevisionsDrawer';

export default function QuestionMenu({ question, test, onRestore }) {
  const profile = useStaffProfile();
  const navigate = useNavigate();
  const deletion = useDeleteQuestion(question.id);
  const [openDialog, setOpenDialog] = useState(null);
  const closeDialog = () => setOpenDialog(null);
  const { exam, subject, topic, type, difficulty } = question;
  const canDelete = !test && (question.author.id === profile.id || hasRole(profile, 'editor'));

  function deleteQuestion() {
    deletion.mutate(undefined, {
      onSuccess: () => navigate('/questions', { replace: true, state: { isSaved: true } }),
      onError: closeDialog,
    });
  }

  return (
    <>
      <Menu position="bottom-end">
        <Menu.Target>
          <ActionIcon variant="default" size={36} aria-label="More actions">
            <IoEllipsisHorizontal aria-hidden />
          </ActionIcon>
        </Menu.Target>
        <Menu.Dropdown>
          <Menu.Item leftSection={<IoTimeOutline aria-hidden />} onClick={() => setOpenDialog('revisions')}>
            Revisions and reviews
          </Menu.Item>
          {(!test || test.state === 'draft') && (
            <Menu.Item
              component={Link}
              to="../new"
              relative="path"
              state={{ classification: { exam, subject, topic, type, difficulty } }}
              leftSection={<IoAdd aria-hidden />}
            >
              New question in this unit
            </Menu.Item>
          )}
          {canDelete && (
            <Menu.Item
              c="var(--danger)"
              leftSection={<IoTrashOutline aria-hidden />}
              onClick={() => setOpenDialog('deletion')}
            >
              Delete
            </Menu.Item>
          )}
        </Menu.Dropdown>
      </Menu>
      <RevisionsDrawer
        opened={openDialog === 'revisions'}
        question={question}
        onClose={closeDialog}
        onRestore={(draft) => {
          onRestore(draft);
          closeDialog();
        }}
      />
      <ConfirmModal
        opened={openDialog === 'deletion'}
        title={`Delete Q${question.number}?`}
        confirmLabel="Delete question"
        isDestructive
        isLoading={deletion.isPending}
        onConfirm={deleteQuestion}
        onClose={closeDialog}
      >
        Its revisions and reviews are deleted too. This cannot be undone.
      </ConfirmModal>
    </>
  );
}
