import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, useWindowDimensions } from 'react-native';

import AppText from '../../components/AppText';
import Icon from '../../components/Icon';
import Touchable from '../../components/Touchable';
import { getToneColors, TONE_TOKENS } from '../../theme/colors';
import { MIN_TOUCH_SIZE, radius, spacing } from '../../theme/metrics';
import { useColors } from '../../theme/useColors';
import { OUTCOME_APPEARANCES } from './answerLabels';

const CELL_GAP = 6;
const CELL_PITCH = MIN_TOUCH_SIZE + CELL_GAP;

function QuestionCell({ row, isSelected, onPress }) {
  const { t } = useTranslation('results');
  const { tone, icon } = OUTCOME_APPEARANCES[row.outcome];
  const { color, tint } = getToneColors(useColors(), tone);
  return (
    <Touchable
      role="tab"
      aria-selected={isSelected}
      aria-label={`${t('solutions.question', { number: row.number })}, ${t(`outcomes.${row.outcome}`)}`}
      onPress={onPress}
      style={[styles.cell, { backgroundColor: tint, borderColor: isSelected ? color : 'transparent' }]}
    >
      <AppText variant="caption" weight={700} color={TONE_TOKENS[tone]} allowFontScaling={false}>
        {row.number}
      </AppText>
      <Icon name={icon} size={12} color={TONE_TOKENS[tone]} />
    </Touchable>
  );
}

/** The numbers of `rows`, scrolled so that the selected one is central. */
export default function QuestionStrip({ rows, selectedIndex, onSelect }) {
  const listRef = useRef(null);
  const { width } = useWindowDimensions();
  const offset = Math.max(0, spacing.lg + selectedIndex * CELL_PITCH - (width - MIN_TOUCH_SIZE) / 2);

  useEffect(() => {
    listRef.current.scrollToOffset({ offset });
  }, [offset]);

  return (
    <FlatList
      ref={listRef}
      horizontal
      role="tablist"
      data={rows}
      extraData={selectedIndex}
      keyExtractor={(row) => row.questionId}
      getItemLayout={(_, index) => ({ index, length: CELL_PITCH, offset: index * CELL_PITCH })}
      onContentSizeChange={() => listRef.current.scrollToOffset({ offset, animated: false })}
      showsHorizontalScrollIndicator={false}
      style={styles.list}
      contentContainerStyle={styles.content}
      renderItem={({ item, index }) => (
        <QuestionCell
          row={item}
          isSelected={index === selectedIndex}
          onPress={() => onSelect(item.questionId)}
        />
      )}
    />
  );
}

const styles = StyleSheet.create({
  list: { flexGrow: 0, marginHorizontal: -spacing.lg },
  content: { paddingHorizontal: spacing.lg },
  cell: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    marginRight: CELL_GAP,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.control,
    borderWidth: 2,
  },
});
