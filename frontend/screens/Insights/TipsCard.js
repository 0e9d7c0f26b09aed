import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import AppText from '../../components/AppText';
import ContentCard from '../../components/ContentCard';
import Row from '../../components/Row';
import { getToneColors } from '../../theme/colors';
import { radius, spacing } from '../../theme/metrics';
import { useThemedStyles } from '../../theme/useColors';
import QuestionLinks from './QuestionLinks';

export default function TipsCard({ tips, onOpenQuestion }) {
  const { t } = useTranslation('insights');
  const styles = useThemedStyles(createStyles);
  return (
    <ContentCard title={t('tips.title')}>
      {tips.map((tip, index) => (
        <Row key={index} align="flex-start" gap={spacing.md}>
          <View style={styles.number}>
            <AppText variant="caption" weight={700} color="insightForeground">
              {index + 1}
            </AppText>
          </View>
          <View style={styles.text}>
            <AppText variant="strong">{tip.title}</AppText>
            <AppText variant="caption" color="foregroundSecondary">
              {tip.body}
            </AppText>
            {tip.recoverableMarks >= 1 && (
              <AppText variant="caption" weight={600} color="insightForeground">
                {t('tips.recoverable', { count: Math.round(tip.recoverableMarks) })}
              </AppText>
            )}
            <QuestionLinks questions={tip.questions} onOpenQuestion={onOpenQuestion} />
          </View>
        </Row>
      ))}
    </ContentCard>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    number: {
      minWidth: 28,
      minHeight: 28,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radius.pill,
      backgroundColor: getToneColors(colors, 'insight').tint,
    },
    text: { flex: 1, gap: 2, paddingTop: 2 },
  });
