import { Image } from 'expo-image';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { sendTypingSignal } from '../../api/chats';
import IconButton from '../../components/IconButton';
import Row from '../../components/Row';
import { useServices } from '../../services/ServicesContext';
import { getServerTimeMs } from '../../services/serverClock';
import { removeDraft, storeDraft, useDraftValues } from '../../stores/draftStore';
import { enqueueMessage } from '../../stores/outboxStore';
import { showErrorToast } from '../../stores/toastStore';
import { TYPING_SIGNAL_INTERVAL_MS } from '../../stores/typingStore';
import { radius, spacing } from '../../theme/metrics';
import ComposerBar from '../Community/ComposerBar';

export default function MessageComposer({ chatId }) {
  const { t } = useTranslation('chat');
  const { imagePicker } = useServices();
  const draftKey = `message:${chatId}`;
  const text = useDraftValues(draftKey)?.text ?? '';
  const [image, setImage] = useState(null);
  const lastTypingSignalMs = useRef(0);

  function changeText(value) {
    if (!value) {
      removeDraft(draftKey);
      return;
    }
    storeDraft(draftKey, { text: value });
    if (getServerTimeMs() - lastTypingSignalMs.current >= TYPING_SIGNAL_INTERVAL_MS) {
      lastTypingSignalMs.current = getServerTimeMs();
      sendTypingSignal(chatId);
    }
  }

  function attachImage() {
    imagePicker.pickImage().then((pickedImage) => pickedImage && setImage(pickedImage), showErrorToast);
  }

  function sendMessage() {
    enqueueMessage(chatId, { text: text.trim() || undefined, image: image ?? undefined });
    removeDraft(draftKey);
    setImage(null);
    lastTypingSignalMs.current = 0;
  }

  const attachButton = (
    <IconButton
      icon="image-outline"
      size={26}
      color="foregroundSecondary"
      label={t('community:photo.attach')}
      onPress={attachImage}
      style={styles.attachButton}
    />
  );

  return (
    <>
      {image && (
        <Row>
          <Image source={{ uri: image.uri }} accessibilityLabel={t('message.photo')} style={styles.preview} />
          <IconButton
            icon="close-circle"
            color="foregroundSecondary"
            label={t('community:photo.remove')}
            onPress={() => setImage(null)}
          />
        </Row>
      )}
      <ComposerBar
        label={t('composer.placeholder')}
        placeholder={image ? t('composer.caption') : undefined}
        sendLabel={t('composer.send')}
        leading={attachButton}
        hasAttachment={image !== null}
        value={text}
        onChangeText={changeText}
        onSend={sendMessage}
      />
    </>
  );
}

const styles = StyleSheet.create({
  preview: { width: 72, height: 72, borderRadius: radius.control },
  attachButton: { marginLeft: -spacing.sm, marginRight: -spacing.xs },
});
