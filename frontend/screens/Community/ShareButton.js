import { setStringAsync } from 'expo-clipboard';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import ActionButton from '../../components/ActionButton';
import Row from '../../components/Row';
import { useServices } from '../../services/ServicesContext';
import { showErrorToast, showToast } from '../../stores/toastStore';
import { buildShareLink } from '../../utils/links';
import ShareToChatSheet from '../Chat/ShareToChatSheet';
import { CountButton } from './ActionBar';

/** Shares the screen at the deep-link `path`. A chat receives the post `postId`, or else `summary` and the link. */
export default function ShareButton({ title, path, summary, postId }) {
  const { t } = useTranslation('community');
  const { apiUrl, sharing } = useServices();
  const [isOpen, setIsOpen] = useState(false);
  const link = buildShareLink(apiUrl, path);
  const text = `${summary}\n${link}`.trim();

  function copyLink() {
    setIsOpen(false);
    setStringAsync(link).then(() => showToast(t('share.copied')), showErrorToast);
  }

  function shareLink() {
    setIsOpen(false);
    sharing.shareText(text).catch(showErrorToast);
  }

  const buttonProps = { isCompact: true, variant: 'secondary', style: styles.button };
  return (
    <>
      <CountButton icon="paper-plane" label={t('actions.share')} onPress={() => setIsOpen(true)} />
      <ShareToChatSheet
        isOpen={isOpen}
        title={title}
        content={postId ? { postId } : { text }}
        onClose={() => setIsOpen(false)}
      >
        <Row align="stretch">
          <ActionButton {...buttonProps} icon="link" label={t('share.copy')} onPress={copyLink} />
          <ActionButton
            {...buttonProps}
            icon="share-outline"
            label={t('share.otherApps')}
            onPress={shareLink}
          />
        </Row>
      </ShareToChatSheet>
    </>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1, flexShrink: 1 },
});
