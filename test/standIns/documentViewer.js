import { readFileSync } from 'node:fs';
import { basename } from 'node:path';
import { codedError, phone } from './phone';
import { pathOf } from './uris';

export async function viewDocument({ uri, mimeType }) {
  if (!phone.canPreview) throw codedError('UNABLE_TO_OPEN_FILE_TYPE');
  phone.previewed.push({ name: basename(pathOf(uri)), mimeType, text: readFileSync(pathOf(uri), 'utf8') });
  return null;
}
