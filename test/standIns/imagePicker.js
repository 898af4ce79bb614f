import { randomUUID } from 'node:crypto';
import { appendFileSync, cpSync, statSync } from 'node:fs';
import { basename, extname, join } from 'node:path';
import { phone } from './phone';
import { fileUri } from './uris';

export const UIImagePickerPreferredAssetRepresentationMode = { Current: 'current' };

export async function launchImageLibraryAsync({ quality, preferredAssetRepresentationMode, exif }) {
  const paths = await phone.choose('library');
  if (!paths) return { canceled: true, assets: null };
  const assets = paths.map((path) => {
    const isVideo = /\.mov$/i.test(path);
    const copy = join(
      phone.cache,
      'ImagePicker',
      randomUUID() + (isVideo && phone.os === 'android' ? '.mp4' : extname(path)),
    );
    cpSync(path, copy);
    if (quality !== 1 || preferredAssetRepresentationMode !== 'current') appendFileSync(copy, 'encoded again');
    return {
      uri: fileUri(copy),
      fileName: basename(path).startsWith('unnamed') ? null : basename(path),
      fileSize: statSync(copy).size,
      mimeType: isVideo ? 'video/quicktime' : 'image/jpeg',
      exif: exif && !isVideo ? { DateTimeOriginal: '2021:03:04 05:06:07' } : null,
    };
  });
  return { canceled: false, assets };
}
