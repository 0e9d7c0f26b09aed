import { Button, Group, SimpleGrid, Stack, Text, Textarea } from '@mantine/core';
import { isNotEmpty, useForm } from '@mantine/form';
import { useDisclosure } from '@mantine/hooks';
import { IoMegaphoneOutline } from 'react-icons/io5';

import ConfirmModal from '../../components/ConfirmModal';
import IconTile from '../../components/IconTile';
import SectionCard from '../../components/SectionCard';
import { formatDateTime } from '../../utils/dates';
import { useCreateAnnouncement } from './api';

const TEXTAREA_PROPS = { autosize: true, minRows: 2, maxLength: 500 };

function Announcement({ text, textHi, createdAt }) {
  return (
    <Group wrap="nowrap" align="flex-start" gap="sm">
      <IconTile icon={IoMegaphoneOutline} size={36} />
      <div style={{ overflowWrap: 'anywhere', whiteSpace: 'pre-line' }}>
        <Text size="sm" fw={600}>
          {text}
        </Text>
        {textHi && (
          <Text size="sm" lang="hi">
            {textHi}
          </Text>
        )}
        {createdAt && (
          <Text size="xs" c="dimmed">
            {formatDateTime(createdAt)} IST
          </Text>
        )}
      </div>
    </Group>
  );
}

function AnnouncementForm({ testId }) {
  const [isConfirming, confirmation] = useDisclosure();
  const createAnnouncement = useCreateAnnouncement(testId);
  const form = useForm({
    initialValues: { text: '', textHi: '' },
    validate: { text: isNotEmpty('Write the announcement.') },
  });

  function sendAnnouncement() {
    const body = { text: form.values.text, textHi: form.values.textHi.trim() || null };
    createAnnouncement.mutate(body, { onSuccess: () => form.reset(), onSettled: confirmation.close });
  }

  return (
    <>
      <Stack component="form" gap="sm" onSubmit={form.onSubmit(confirmation.open)}>
        <SimpleGrid cols={{ base: 1, md: 2 }}>
          <Textarea label="Announcement" {...TEXTAREA_PROPS} {...form.getInputProps('text')} />
          <Textarea
            label="In Hindi (optional)"
            lang="hi"
            {...TEXTAREA_PROPS}
            {...form.getInputProps('textHi')}
          />
        </SimpleGrid>
        <Group justify="space-between">
          <Text size="sm" c="dimmed">
            Question numbers differ between students in a shuffled test, so quote the question instead.
          </Text>
          <Button type="submit">Send to participants</Button>
        </Group>
      </Stack>
      <ConfirmModal
        opened={isConfirming}
        title="Send this announcement?"
        confirmLabel="Send"
        isLoading={createAnnouncement.isPending}
        onConfirm={sendAnnouncement}
        onClose={confirmation.close}
      >
        <Announcement {...form.values} />
        <Text size="sm">It appears in the player within about 15 seconds, and cannot be withdrawn.</Text>
      </ConfirmModal>
    </>
  );
}

export default function AnnouncementsCard({ testId, announcements, isOpen }) {
  return (
    <SectionCard title="Announcements">
      {isOpen && <AnnouncementForm testId={testId} />}
      {announcements.map((announcement) => (
        <Announcement key={announcement.number} {...announcement} />
      ))}
      {!isOpen && announcements.length === 0 && (
        <Text size="sm" c="dimmed">
          None were sent.
        </Text>
      )}
    </SectionCard>
  );
}
