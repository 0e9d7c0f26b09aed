import { Button, Group, Modal, Select, Text } from '@mantine/core';
import { useState } from 'react';
import { IoAdd, IoNewspaperOutline } from 'react-icons/io5';

import { formatCount } from '../../../../frontend/utils/numbers';
import ActionModal from '../../components/ActionModal';
import DataTable from '../../components/DataTable';
import EmptyPlaceholder from '../../components/EmptyPlaceholder';
import PageHeader from '../../components/PageHeader';
import StatusTag from '../../components/StatusTag';
import { formatDateTime } from '../../utils/dates';
import { buildSelectOptions, EXAMS, LANGUAGE_LABELS } from '../../utils/labels';
import { useSyllabus } from '../questions/api';
import { useCuratedPosts, useDeleteCuratedPost } from './api';
import CuratedPostForm from './CuratedPostForm';
import { getUserLabel } from './labels';

function DeletePostModal({ post, onClose }) {
  const deletion = useDeleteCuratedPost();
  return (
    <ActionModal
      isDestructive
      title="Delete this post?"
      confirmLabel="Delete post"
      mutation={deletion}
      onConfirm={() => deletion.mutate(post.id, { onSuccess: onClose })}
      onClose={onClose}
    >
      It leaves every feed and saved list, with its comments. This cannot be undone.
    </ActionModal>
  );
}

export default function CuratedPostsPage() {
  const [filters, setFilters] = useState({ exam: null, language: null, subject: null });
  const [editedPost, setEditedPost] = useState(null);
  const [deletedPost, setDeletedPost] = useState(null);
  const postsQuery = useCuratedPosts(filters);
  const subjects = Object.keys(useSyllabus().data?.[filters.exam] ?? {});
  const closeForm = () => setEditedPost(null);

  const renderFilter = (name, label, data, clearedFilters) => (
    <Select
      aria-label={label}
      placeholder={`Any ${label.toLowerCase()}`}
      clearable
      clearButtonProps={{ 'aria-label': `Clear ${label.toLowerCase()}` }}
      disabled={data.length === 0}
      data={data}
      value={filters[name]}
      onChange={(value) => setFilters({ ...filters, ...clearedFilters, [name]: value })}
    />
  );
  const columns = [
    {
      title: 'Post',
      render: (post) => (
        <>
          <Text size="sm" fw={600} lineClamp={2} maw={460}>
            {post.excerpt || post.linkUrl || 'Image'}
          </Text>
          <Text
            size="xs"
            c="dimmed"
          >{`${getUserLabel(post.editor)} · ${formatDateTime(post.createdAt)}`}</Text>
        </>
      ),
    },
    {
      title: 'Audience',
      render: (post) => (
        <Group gap={4}>
          <StatusTag tone="primary">{post.exam}</StatusTag>
          <StatusTag>{LANGUAGE_LABELS[post.language]}</StatusTag>
          {post.subject && <StatusTag>{post.subject}</StatusTag>}
          {post.isHidden && <StatusTag tone="danger">Hidden</StatusTag>}
        </Group>
      ),
    },
    { title: 'Likes', align: 'right', render: (post) => formatCount(post.likeCount) },
    { title: 'Comments', align: 'right', render: (post) => formatCount(post.commentCount) },
    {
      title: 'Actions',
      isTitleHidden: true,
      render: (post) => (
        <Group gap={6} justify="flex-end" wrap="nowrap" miw="max-content">
          <Button variant="default" size="xs" onClick={() => setEditedPost(post)}>
            Edit
          </Button>
          <Button variant="default" size="xs" c="var(--danger)" onClick={() => setDeletedPost(post)}>
            Delete
          </Button>
        </Group>
      ),
    },
  ];

  return (
    <>
      <PageHeader
        title="Curated posts"
        description="Shown as “Kasauti editors”, first to students of that exam and language."
      >
        <Button leftSection={<IoAdd size={18} aria-hidden />} onClick={() => setEditedPost(filters)}>
          New post
        </Button>
      </PageHeader>
      <Group gap="xs" mb="md">
        {renderFilter('exam', 'Exam', EXAMS, { subject: null })}
        {renderFilter('language', 'Language', buildSelectOptions(LANGUAGE_LABELS))}
        {renderFilter('subject', 'Subject', subjects)}
      </Group>
      <DataTable
        query={postsQuery}
        columns={columns}
        empty={
          <EmptyPlaceholder
            icon={IoNewspaperOutline}
            title="No curated posts here"
            message="Choose New post to publish a tip, a formula or a resource."
          />
        }
      />
      <Modal
        opened={editedPost !== null}
        size={920}
        closeOnClickOutside={false}
        closeOnEscape={false}
        title={editedPost?.id ? 'Edit curated post' : 'New curated post'}
        onClose={closeForm}
      >
        {editedPost && <CuratedPostForm post={editedPost} onClose={closeForm} />}
      </Modal>
      {deletedPost && <DeletePostModal post={deletedPost} onClose={() => setDeletedPost(null)} />}
    </>
  );
}
