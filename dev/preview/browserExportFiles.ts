import type { ExportFiles } from '@drehpunkt/app/src/services/account';

const objectUrls: string[] = [];

/** A download stands in for the share sheet. */
export const browserExportFiles: ExportFiles = {
  async shareFile({ fileName, content }) {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob([content], { type: 'application/json' }));
    link.download = fileName;
    objectUrls.push(link.href);
    link.click();
  },

  async deleteFiles() {
    for (const objectUrl of objectUrls.splice(0)) URL.revokeObjectURL(objectUrl);
  },
};
