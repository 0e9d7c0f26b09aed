import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { useCreateChallenge } from '../../api/solutions';
import ActionButton from '../../components/ActionButton';
import AppText from '../../components/AppText';
import ContentCard from '../../components/ContentCard';
import DiscardGuard from '../../components/DiscardGuard';
import Divider from '../../components/Divider';
import ErrorNotice from '../../components/ErrorNotice';
import FormTextField from '../../components/FormTextField';
import Row from '../../components/Row';
import Sheet from '../../components/Sheet';
import StatusTag from '../../components/StatusTag';
import { CHALLENGE_TONES, getKeyLabel } from './answerLabels';

const MIN_REASON_LENGTH = 10;
const MAX_REASON_LENGTH = 1000;

function ChallengeCard({ challenge }) {
  const { t } = useTranslation('results');
  return (
    <ContentCard>
      <Row>
        <StatusTag
          tone={CHALLENGE_TONES[challenge.status]}
          icon="flag"
          label={t(`challenge.${challenge.status}`)}
        />
      </Row>
      <AppText color="foregroundSecondary">{challenge.reason}</AppText>
      <Divider />
      <AppText>
        {challenge.resolution
          ? t('challenge.reply', { reply: challenge.resolution })
          : t('challenge.awaitingReply')}
      </AppText>
    </ContentCard>
  );
}

/** `drafts` is a store of reasons by question id, which outlive a move to another question. */
function ChallengeForm({ attemptId, row, drafts }) {
  const { t } = useTranslation('results');
  const [isOpen, setIsOpen] = useState(false);
  const { control, handleSubmit } = useForm({
    defaultValues: { reason: drafts.getState()[row.questionId] ?? '' },
  });
  const createChallenge = useCreateChallenge(attemptId);

  return (
    <>
      <ActionButton
        variant="secondary"
        icon="flag-outline"
        label={t('challenge.start')}
        onPress={() => setIsOpen(true)}
      />
      <Sheet
        isOpen={isOpen}
        title={t('challenge.title', { number: row.number })}
        onClose={() => setIsOpen(false)}
      >
        <AppText color="foregroundSecondary">
          {t('challenge.explanation', { key: getKeyLabel(row.key) })}
        </AppText>
        <FormTextField
          control={control}
          name="reason"
          rules={{
            onChange: ({ target }) => drafts.setState({ [row.questionId]: target.value }),
            validate: (reason) =>
              reason.trim().length >= MIN_REASON_LENGTH ||
              t('challenge.tooShort', { length: MIN_REASON_LENGTH }),
          }}
          label={t('challenge.reasonLabel')}
          placeholder={t('challenge.reasonPlaceholder')}
          multiline
          maxLength={MAX_REASON_LENGTH}
          InputComponent={BottomSheetTextInput}
        />
        <ErrorNotice error={createChallenge.error} />
        <ActionButton
          label={t('challenge.submit')}
          isLoading={createChallenge.isPending}
          onPress={handleSubmit(({ reason }) =>
            createChallenge.mutate({ questionId: row.questionId, reason }),
          )}
        />
      </Sheet>
    </>
  );
}

function canChallenge(sheet, row) {
  return sheet.isProvisional && !row.challenge && !row.key.isVoided;
}

/** Asks before the student leaves with an unsent reason for any question of `sheet`. */
export function ChallengeDraftGuard({ sheet, drafts }) {
  const hasDraft = useStore(drafts, (reasons) =>
    sheet.rows.some((row) => canChallenge(sheet, row) && Boolean(reasons[row.questionId])),
  );
  return <DiscardGuard hasUnsavedChanges={hasDraft} />;
}

export default function ChallengeSection({ attemptId, sheet, row, drafts }) {
  if (row.challenge) return <ChallengeCard challenge={row.challenge} />;
  return canChallenge(sheet, row) ? <ChallengeForm attemptId={attemptId} row={row} drafts={drafts} /> : null;
}
