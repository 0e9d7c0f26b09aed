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
import Notice from '../../components/Notice';
import Row from '../../components/Row';
import Sheet from '../../components/Sheet';
import StatusTag from '../../components/StatusTag';
import { formatDate } from '../../utils/dates';
import { CHALLENGE_TONES, getKeyLabel } from './answerLabels';
import useChallengeDeadline from './useChallengeDeadline';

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
function ChallengeForm({ attemptId, sheet, row, drafts }) {
  const { t } = useTranslation('results');
  const deadline = useChallengeDeadline(sheet);
  const [isOpen, setIsOpen] = useState(false);
  const { control, handleSubmit } = useForm({
    defaultValues: { reason: drafts.getState()[row.questionId] ?? '' },
  });
  const createChallenge = useCreateChallenge(attemptId);

  return (
    <>
      {deadline ? (
        <>
          <ActionButton
            variant="secondary"
            icon="flag-outline"
            label={t('challenge.start')}
            onPress={() => setIsOpen(true)}
          />
          <AppText variant="caption" color="foregroundSecondary" align="center">
            {t('challenge.deadline', { time: formatDate(deadline, 'weekdayDateTime') })}
          </AppText>
        </>
      ) : (
        <Notice tone="neutral" icon="lock-closed" message={t('challenge.closed')} />
      )}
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

function isChallengeable(sheet, row) {
  return sheet.isProvisional && !row.challenge && !row.key.isVoided;
}

/** Asks before the student leaves with an unsent reason for any question of `sheet`. */
export function ChallengeDraftGuard({ sheet, drafts }) {
  const deadline = useChallengeDeadline(sheet);
  const hasDraft = useStore(drafts, (reasons) =>
    sheet.rows.some((row) => isChallengeable(sheet, row) && Boolean(reasons[row.questionId])),
  );
  return <DiscardGuard hasUnsavedChanges={hasDraft && deadline !== null} />;
}

export default function ChallengeSection({ attemptId, sheet, row, drafts }) {
  if (row.challenge) return <ChallengeCard challenge={row.challenge} />;
  if (!isChallengeable(sheet, row)) return null;
  return <ChallengeForm attemptId={attemptId} sheet={sheet} row={row} drafts={drafts} />;
}
