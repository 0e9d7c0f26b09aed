import { Image } from 'expo-image';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput } from 'react-native';

import { sendTypingSignal } from '../../api/chats';
import AppText from '../../components/AppText';
import IconButton from '../../components/IconButton';
import Row from '../../components/Row';
import { useServices } from '../../services/ServicesContext';
import { getServerTimeMs } from '../../services/serverClock';
import { enqueueMessage, setDraft, useOutboxStore } from '../../stores/outboxStore';
import { showErrorToast } from '../../stores/toastStore';
import { TYPING_SIGNAL_INTERVAL_MS } from '../../stores/typingStore';
import { MIN_TOUCH_SIZE, radius, spacing } from '../../theme/metrics';
import { getFontFamily, MAX_FONT_SCALE } from '../../theme/typography';
import { useColors, useThemedStyles } from '../../theme/useColors';

const MAX_MESSAGE_LENGTH = 2000;
const LENGTH_WARNING_THRESHOLD = 1800;

export default function Composer({ chatId }) {
  const { t } = useTranslation('chat');
  const colors = useColors();
  const styles = useThemedStyles(createStyles);
  const { imagePicker } = useServices();
  const draft = useOutboxStore((state) => state.draftsByChatId[chatId] ?? '');
  const [image, setImage] = useState(null);
  const lastTypingSignalMs = useRef(0);
  const text = draft.trim();
  const isTooLong = text.length > MAX_MESSAGE_LENGTH;
  const placeholder = t(image ? 'composer.caption' : 'composer.placeholder');

  function changeDraft(value) {
    setDraft(chatId, value);
    if (value && getServerTimeMs() - lastTypingSignalMs.current >= TYPING_SIGNAL_INTERVAL_MS) {
      lastTypingSignalMs.current = getServerTimeMs();
      sendTypingSignal(chatId);
    }
  }

  function attachImage() {
    imagePicker.pickImage().then((pickedImage) => pickedImage && setImage(pickedImage), showErrorToast);
  }

  function sendMessage() {
    enqueueMessage(chatId, { text: text || undefined, image: image ?? undefined });
    setDraft(chatId, '');
    setImage(null);
    lastTypingSignalMs.current = 0;
  }

  return (
    <>
      {image && (
        <Row>
          <Image source={{ uri: image.uri }} accessibilityLabel={t('message.photo')} style={styles.preview} />
          <IconButton
            icon="close-circle"
            color="foregroundSecondary"
            label={t('composer.removePhoto')}
            onPress={() => setImage(null)}
          />
        </Row>
      )}
      {text.length >= LENGTH_WARNING_THRESHOLD && (
        <AppText variant="small" align="right" isTabular color={isTooLong ? 'danger' : 'foregroundTertiary'}>
          {t(isTooLong ? 'composer.tooLong' : 'composer.length', {
            length: text.length,
            maxLength: MAX_MESSAGE_LENGTH,
          })}
        </AppText>
      )}
      <Row align="flex-end">
        <IconButton
          icon="image-outline"
          size={26}
          color="foregroundSecondary"
          label={t('composer.attachPhoto')}
          onPress={attachImage}
          style={styles.attachButton}
        />
        <TextInput
          multiline
          rows={draft ? undefined : 1}
          aria-label={t('composer.placeholder')}
          placeholder={placeholder}
          placeholderTextColor={colors.foregroundTertiary}
          keyboardAppearance={colors.isDark ? 'dark' : 'light'}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          value={draft}
          onChangeText={changeDraft}
          style={[styles.input, { fontFamily: getFontFamily(draft || placeholder) }]}
        />
        <IconButton
          icon="arrow-up"
          color="onPrimary"
          label={t('composer.send')}
          disabled={isTooLong || (!text && !image)}
          onPress={sendMessage}
          style={styles.sendButton}
        />
      </Row>
    </>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    preview: { width: 72, height: 72, borderRadius: radius.control },
    attachButton: { marginLeft: -spacing.sm, marginRight: -spacing.xs },
    input: {
      flex: 1,
      minWidth: 0,
      minHeight: MIN_TOUCH_SIZE,
      maxHeight: 132,
      paddingHorizontal: spacing.lg,
      paddingVertical: 10,
      fontSize: 16,
      lineHeight: 22,
      color: colors.foreground,
      borderRadius: MIN_TOUCH_SIZE / 2,
      borderWidth: 1,
      borderColor: colors.outline,
      backgroundColor: colors.insetBackground,
      outlineWidth: 0,
      outlineStyle: 'solid',
    },
    sendButton: { borderRadius: radius.pill, backgroundColor: colors.primary },
  });
