import * as Clipboard from 'expo-clipboard';
import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Linking, Share } from 'react-native';
import { captureRef } from 'react-native-view-shot';

async function shareContents({ fileName, mimeType, contents, encoding = 'utf8' }) {
  const file = new File(Paths.cache, fileName);
  file.create({ overwrite: true });
  file.write(contents, { encoding });
  await shareAsync(file.uri, { mimeType });
}

export const sharing = {
  openUrl: (url) => Linking.openURL(url),
  copyText: (text) => Clipboard.setStringAsync(text),
  shareText: (message) => Share.share({ message }),

  // Text is passed as bytes, because conversion to a native string can drop a byte order mark.
  shareFile: (file) =>
    shareContents({ ...file, contents: new TextEncoder().encode(file.contents) }),

  async shareViewImage(view) {
    const contents = await captureRef(view, { format: 'png', result: 'base64' });
    await shareContents({
      fileName: 'duri.png',
      mimeType: 'image/png',
      contents,
      encoding: 'base64',
    });
  },

  /** Resolves with `{ byteCount, readText }`, or with null when the user cancels. */
  async pickFile() {
    const { canceled, assets } = await getDocumentAsync();
    if (canceled) {
      return null;
    }
    const file = new File(assets[0].uri);
    return { byteCount: file.size, readText: () => file.text() };
  },
};
