import { showSystemBanner } from './showSystemBanner.js';

export const shareSheet = {
  shareLink: async ({ title, url }) => showSystemBanner({ title: `Share: ${title}`, body: url }),

  async shareFile({ fileName, mimeType, text }) {
    const href = URL.createObjectURL(new Blob([text], { type: mimeType }));
    Object.assign(document.createElement('a'), { href, download: fileName }).click();
    URL.revokeObjectURL(href);
  },
};
