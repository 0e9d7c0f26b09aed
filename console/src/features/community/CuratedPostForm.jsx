import {
  Button,
  Card,
  FileInput,
  Group,
  Select,
  SimpleGrid,
  Stack,
  Text,
  Textarea,
  TextInput,
} from '@mantine/core';
import { useForm } from '@mantine/form';

import Notice, { ErrorNotice } from '../../components/Notice';
import RichText from '../../components/RichText';
import StatusTag from '../../components/StatusTag';
import { buildSelectOptions, EXAMS, LANGUAGE_LABELS } from '../../utils/labels';
import useDebouncedInput from '../../utils/useDebouncedInput';
import { useSyllabus, useUploadFigure } from '../questions/api';
import { useSaveCuratedPost, useTextPreview } from './api';
import { ApiImage, BlobImage } from './BlobImage';

const MAX_TEXT_LENGTH = 2000;

function PostPreview({ values: { text, subject, linkUrl, image } }) {
  const source = useDebouncedInput(text.slice(0, MAX_TEXT_LENGTH));
  const { data: preview, error } = useTextPreview(source);
  return (
    <Stack component="section" aria-label="Preview" gap="xs">
      <Text size="sm" fw={500}>
        Preview
      </Text>
      <Card bg="var(--insetBackground)">
        <Stack gap="sm">
          <Group justify="space-between" wrap="nowrap">
            <div>
              <Text fw={600}>Kasauti editors</Text>
              <Text size="sm" c="dimmed">
                {[subject, 'now'].filter(Boolean).join(' · ')}
              </Text>
            </div>
            <StatusTag tone="primary">Curated</StatusTag>
          </Group>
          <RichText value={preview?.value} />
          {image && (image.file ? <BlobImage blob={image.file} /> : <ApiImage path={image.url} />)}
          {linkUrl && (
            <Text size="sm" c="dimmed" truncate>
              {linkUrl}
            </Text>
          )}
        </Stack>
      </Card>
      <ErrorNotice error={error} />
      {preview?.errors.map(({ formula, reason }, index) => (
        <Notice key={index} tone="warning">{`${formula} will show as plain text: ${reason}.`}</Notice>
      ))}
    </Stack>
  );
}

function validateText(text, { linkUrl, image }) {
  if (text.length > MAX_TEXT_LENGTH) return `Use at most ${MAX_TEXT_LENGTH} characters.`;
  return text.trim() || linkUrl || image ? null : 'Write something, or add an image or a link.';
}

/** `post` is the post to edit, or the initial `exam`, `language` and `subject` of a new one. */
export default function CuratedPostForm({ post, onClose }) {
  const syllabus = useSyllabus().data;
  const save = useSaveCuratedPost(post.id);
  const upload = useUploadFigure();
  const form = useForm({
    initialValues: {
      exam: post.exam ?? EXAMS[0],
      language: post.language ?? 'en',
      subject: post.subject ?? null,
      text: post.text ?? '',
      linkUrl: post.linkUrl ?? '',
      image: post.image ?? null,
    },
    validate: {
      text: validateText,
      linkUrl: (url) =>
        !url || /^https?:\/\/\S+$/i.test(url.trim()) ? null : 'Start the link with https://',
    },
  });

  function attachImage(file) {
    if (file) upload.mutate(file, { onSuccess: ({ id }) => form.setFieldValue('image', { id, file }) });
  }

  function savePost({ image, linkUrl, ...fields }) {
    save.mutate({ ...fields, imageId: image?.id, linkUrl: linkUrl.trim() || null }, { onSuccess: onClose });
  }

  return (
    <Stack component="form" noValidate onSubmit={form.onSubmit(savePost)}>
      <SimpleGrid cols={{ base: 1, sm: 3 }}>
        <Select
          label="Exam"
          data={EXAMS}
          allowDeselect={false}
          value={form.values.exam}
          onChange={(exam) => form.setValues({ exam, subject: null })}
        />
        <Select
          label="Language"
          data={buildSelectOptions(LANGUAGE_LABELS)}
          allowDeselect={false}
          {...form.getInputProps('language')}
        />
        <Select
          label="Subject"
          placeholder="No subject"
          data={Object.keys(syllabus?.[form.values.exam] ?? {})}
          {...form.getInputProps('subject')}
        />
      </SimpleGrid>
      <SimpleGrid cols={{ base: 1, sm: 2 }}>
        <Stack gap="sm">
          <Textarea
            label="Text"
            description="Markdown, with formulas between $ signs."
            data-autofocus
            autosize
            minRows={7}
            {...form.getInputProps('text')}
          />
          <TextInput label="Link" type="url" placeholder="https://" {...form.getInputProps('linkUrl')} />
          <Group align="flex-end" gap="xs">
            <FileInput
              // A remount lets the same file be chosen again.
              key={form.values.image?.id}
              label="Image"
              placeholder={form.values.image ? 'Replace the image' : 'Choose an image'}
              accept="image/png,image/jpeg,image/webp"
              flex={1}
              value={null}
              onChange={attachImage}
            />
            {form.values.image && (
              <Button variant="default" onClick={() => form.setFieldValue('image', null)}>
                Remove image
              </Button>
            )}
          </Group>
        </Stack>
        <PostPreview values={form.values} />
      </SimpleGrid>
      <ErrorNotice error={save.error} />
      <Group justify="flex-end" gap="xs">
        <Button variant="default" onClick={onClose}>
          Cancel
        </Button>
        <Button type="submit" loading={save.isPending || upload.isPending}>
          {post.id ? 'Save changes' : 'Publish'}
        </Button>
      </Group>
    </Stack>
  );
}
