import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useSetAnswerAccepted } from '../../api/forum';
import ActionButton from '../../components/ActionButton';
import Row from '../../components/Row';
import StatusTag from '../../components/StatusTag';
import { playSuccessHaptic } from '../../services/haptics';
import { showErrorToast } from '../../stores/toastStore';
import { withOpacity } from '../../theme/colors';
import { useColors } from '../../theme/useColors';
import ReplyCard from '../Community/ReplyCard';

export default function AnswerCard({ answer, isViewerAsker }) {
  const { t } = useTranslation('forum');
  const colors = useColors();
  const navigation = useNavigation();
  const acceptance = useSetAnswerAccepted();
  const { id: answerId, questionId, isAccepted } = answer;
  const banner = (
    <Row>
      <StatusTag tone="success" icon="checkmark-circle" label={t('answer.accepted')} />
    </Row>
  );

  function toggleAcceptance() {
    acceptance.mutate(
      { answerId, isAccepted: !isAccepted },
      { onSuccess: playSuccessHaptic, onError: showErrorToast },
    );
  }

  return (
    <ReplyCard
      type="answer"
      reply={answer}
      banner={isAccepted && banner}
      style={isAccepted && { borderColor: withOpacity(colors.success, 0.5) }}
      onEdit={() => navigation.navigate('WriteAnswer', { questionId, answerId })}
    >
      {isViewerAsker && (
        <ActionButton
          isCompact
          variant="text"
          icon={isAccepted ? 'arrow-undo-outline' : 'checkmark'}
          label={t(isAccepted ? 'answer.unaccept' : 'answer.accept')}
          isLoading={acceptance.isPending}
          onPress={toggleAcceptance}
        />
      )}
    </ReplyCard>
  );
}
