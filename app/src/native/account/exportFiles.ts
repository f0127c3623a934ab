import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import type { ExportFiles } from '../../services/account';

function getExportDirectory(): Directory {
  return new Directory(Paths.cache, 'exports');
}

export const exportFiles: ExportFiles = {
  // The file outlives the share sheet, because on Android the receiving app may read it later.
  async shareFile({ fileName, content }) {
    const file = new File(getExportDirectory(), fileName);
    file.create({ intermediates: true, overwrite: true });
    file.write(content);
    await shareAsync(file.uri, { mimeType: 'application/json', UTI: 'public.json' });
  },

  async deleteFiles() {
    const directory = getExportDirectory();
    if (directory.exists) directory.delete();
  },
};
