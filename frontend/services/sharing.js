import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';
import { captureRef } from 'react-native-view-shot';

export const sharing = {
  async shareText(message) {
    await Share.share({ message });
  },

  /** `content` is a string or a Uint8Array. */
  async shareFile({ name, mimeType, content }) {
    const file = new File(Paths.cache, name);
    file.write(content);
    await shareAsync(file.uri, { mimeType });
  },

  /** Shares a picture of a view. The view needs `collapsable={false}`. */
  async shareView(viewRef) {
    await shareAsync(await captureRef(viewRef, { format: 'png' }), { mimeType: 'image/png' });
  },
};
