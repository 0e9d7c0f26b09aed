import { useTranslation } from 'react-i18next';

import AnswerOption from '../../components/AnswerOption';
import AppText from '../../components/AppText';
import ContentCard from '../../components/ContentCard';
import DetailRow from '../../components/DetailRow';
import Divider from '../../components/Divider';
import Icon from '../../components/Icon';
import RichText from '../../components/RichText';
import { TONE_TOKENS } from '../../theme/colors';
import { getAnswerLabel, getKeyLabel, OUTCOME_APPEARANCES } from './answerLabels';

/** Returns the tone, icon and caption key of an option that is chosen or accepted, and null otherwise. */
function getOptionMark(row, choice) {
  const isChosen = row.choice === choice;
  const isAccepted = !row.key.isVoided && row.key.acceptedChoices.includes(choice);
  if (isAccepted) {
    return { ...OUTCOME_APPEARANCES.correct, caption: isChosen ? 'yourCorrectAnswer' : 'correctAnswer' };
  }
  return isChosen ? { ...OUTCOME_APPEARANCES[row.outcome], caption: 'yourAnswer' } : null;
}

function ReviewedOption({ index, value, mark, onFigurePress }) {
  const { t } = useTranslation('results');
  const color = TONE_TOKENS[mark?.tone];
  return (
    <AnswerOption
      index={index}
      tone={mark?.tone}
      trailing={mark && <Icon name={mark.icon} size={22} color={color} />}
    >
      <RichText value={value} onFigurePress={onFigurePress} />
      {mark && (
        <AppText variant="small" color={color}>
          {t(`solutions.${mark.caption}`)}
        </AppText>
      )}
    </AnswerOption>
  );
}

export default function ReviewedAnswer({ row, options, onFigurePress }) {
  const { t } = useTranslation('results');

  if (row.type === 'numeric') {
    return (
      <ContentCard>
        <DetailRow
          label={t('solutions.yourAnswer')}
          value={getAnswerLabel(row)}
          color={TONE_TOKENS[OUTCOME_APPEARANCES[row.outcome].tone]}
        />
        <Divider />
        <DetailRow label={t('solutions.correctAnswer')} value={getKeyLabel(row.key)} color="success" />
      </ContentCard>
    );
  }
  return options.map((value, choice) => (
    <ReviewedOption
      key={choice}
      index={choice}
      value={value}
      mark={getOptionMark(row, choice)}
      onFigurePress={onFigurePress}
    />
  ));
}
