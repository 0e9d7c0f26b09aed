import { chatSocket, REPLY_TIMEOUT_MS } from '../services/chatSocket';
import { removeOutboxEntry, updateOutboxEntry, useOutboxStore } from '../stores/outboxStore';
import { uploadImage } from './uploads';

/**
 * Sends the outbox one message at a time, which preserves its order. An entry leaves the outbox only on its
 * ack, so one whose ack was lost is sent again with the same `clientId`. Returns the function that stops it.
 */
export function startOutboxSender() {
  let isStopped = false;
  // The entry that awaits its ack or the server's `retryAfterSec`.
  let activeClientId = null;
  let isUploading = false;
  let timer;

  function releaseActiveEntry() {
    clearTimeout(timer);
    activeClientId = null;
  }

  async function uploadEntryImage({ clientId, image }) {
    isUploading = true;
    const changes = await uploadImage(image).then(
      ({ url }) => ({ uploadUrl: url }),
      ({ code, details }) => ({ error: { code, details } }),
    );
    isUploading = false;
    updateOutboxEntry(clientId, changes);
  }

  function sendNextEntry() {
    if (isStopped || isUploading || activeClientId || !chatSocket.getIsReady()) return;
    const entry = useOutboxStore.getState().entries.find(({ error }) => !error);
    if (!entry) return;
    if (entry.image && !entry.uploadUrl) {
      uploadEntryImage(entry);
      return;
    }
    const { clientId, chatId, text, postId, uploadUrl } = entry;
    activeClientId = clientId;
    timer = setTimeout(chatSocket.reconnect, REPLY_TIMEOUT_MS);
    chatSocket.sendFrame({ type: 'message.send', clientId, chatId, text, postId, imageUrl: uploadUrl });
  }

  function resumeSending() {
    releaseActiveEntry();
    sendNextEntry();
  }

  function handleReply({ type, clientId, code, details }) {
    if (type === 'error' && details.retryAfterSec) {
      clearTimeout(timer);
      timer = setTimeout(resumeSending, details.retryAfterSec * 1000);
      return;
    }
    if (type === 'error') updateOutboxEntry(clientId, { error: { code, details } });
    else removeOutboxEntry(clientId);
    resumeSending();
  }

  const unsubscribeSocket = chatSocket.subscribe((event) => {
    if (event.type === 'ready' || event.type === 'closed') resumeSending();
    else if (activeClientId && event.clientId === activeClientId) handleReply(event);
  });
  const unsubscribeStore = useOutboxStore.subscribe(sendNextEntry);
  sendNextEntry();

  return () => {
    isStopped = true;
    releaseActiveEntry();
    unsubscribeSocket();
    unsubscribeStore();
  };
}
