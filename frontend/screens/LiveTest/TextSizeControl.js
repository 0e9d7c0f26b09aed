import { useTranslation } from 'react-i18next';

import Icon from '../../components/Icon';
import IconButton from '../../components/IconButton';
import Row from '../../components/Row';
import { FONT_SIZE_STEP, MAX_FONT_SIZE, MIN_FONT_SIZE, useTextSizeStore } from '../../stores/textSizeStore';

const BUTTON_APPEARANCE = { size: 20, color: 'foregroundSecondary' };

export default function TextSizeControl() {
  const { t } = useTranslation('liveTest');
  const fontSize = useTextSizeStore((state) => state.fontSize);
  return (
    <Row gap={0}>
      <IconButton
        {...BUTTON_APPEARANCE}
        icon="remove-circle-outline"
        label={t('question.smallerText')}
        disabled={fontSize <= MIN_FONT_SIZE}
        onPress={() => useTextSizeStore.setState({ fontSize: fontSize - FONT_SIZE_STEP })}
      />
      <Icon name="text" size={18} color="foregroundTertiary" />
      <IconButton
        {...BUTTON_APPEARANCE}
        icon="add-circle-outline"
        label={t('question.largerText')}
        disabled={fontSize >= MAX_FONT_SIZE}
        onPress={() => useTextSizeStore.setState({ fontSize: fontSize + FONT_SIZE_STEP })}
      />
    </Row>
  );
}
