import { toBlob } from 'html-to-image';

function downloadBlob(blob, fileName) {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(blob);
  link.download = fileName;
  link.click();
}

/** Shares files by downloading them, and text by copying it. */
export const sharing = {
  // Rejects an app's own scheme, as a phone without that app does.
  async openUrl(url) {
    if (!url.startsWith('https:')) {
      throw new Error('no installed application handles the scheme of url');
    }
    window.open(url, '_blank', 'noopener');
  },

  copyText: (text) => navigator.clipboard.writeText(text),
  shareText: (text) => navigator.clipboard.writeText(text),
  shareFile: async ({ fileName, mimeType, contents }) =>
    downloadBlob(new Blob([contents], { type: mimeType }), fileName),
  shareViewImage: async (view) => downloadBlob(await toBlob(view, { pixelRatio: 3 }), 'duri.png'),

  pickFile: () =>
    new Promise((resolve) => {
      const input = document.createElement('input');
      input.type = 'file';
      input.oncancel = () => resolve(null);
      input.onchange = () => {
        const [file] = input.files;
        resolve({ byteCount: file.size, readText: () => file.text() });
      };
      input.click();
    }),
};
