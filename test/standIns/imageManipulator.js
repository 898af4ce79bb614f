import { randomUUID } from 'node:crypto';
import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { phone } from './phone';
import { fileUri, pathOf } from './uris';

export const SaveFormat = { WEBP: 'webp' };

/** No decoder stands behind it: what starts like a JPEG, or is a video's frame, gives a marked file. */
export const ImageManipulator = {
  manipulate: (source, { maxWidth }) => ({
    release() {},
    async renderAsync() {
      const isPicture = source.isFrame || readFileSync(pathOf(source)).subarray(0, 2).toString('hex') === 'ffd8';
      if (!isPicture) throw new Error('Could not load the image');
      return {
        release() {},
        async saveAsync({ format }) {
          mkdirSync(join(phone.cache, 'ImageManipulator'), { recursive: true });
          const path = join(phone.cache, 'ImageManipulator', `${randomUUID()}.${format}`);
          writeFileSync(path, `thumbnail within ${maxWidth}`);
          return { uri: fileUri(path) };
        },
      };
    },
  }),
};
