import { join } from 'node:path';
import { phone } from './phone';
import { pathOf } from './uris';

export default {
  fs: {
    get dirs() {
      return { LibraryDir: phone.os === 'ios' ? join(phone.app, 'Library') : '' };
    },
  },
  ios: {
    async excludeFromBackupKey(path) {
      if (path.includes(' ')) throw new Error('The URL is nil');
      phone.excludedFromBackup.push(pathOf(`file://${path}`));
    },
  },
};
