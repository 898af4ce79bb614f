import { pathToFileURL } from 'node:url';
import { phone } from './phone';

export const fileUri = (path) => pathToFileURL(path).href.replace(/[[\]|^]/g, encodeURIComponent);

/** `cloud` streams through a pipe, as online providers do. */
export const contentUri = (path, provider = 'storage') => `content://${provider}/document/${encodeURIComponent(path)}`;

export const isPipe = (uri) => uri.startsWith('content://cloud/');

export function pathOf(uri) {
  if (uri.startsWith('content:')) return decodeURIComponent(uri.split('/')[4]);
  if (!uri.startsWith('file:///')) throw new Error(`URI is not absolute: ${uri}`);
  // JavaFile passes the URI to java.net.URI.
  if (phone.os === 'android' && /[ [\]|^{}"<>]/.test(uri)) throw new Error(`Illegal character in path: ${uri}`);
  return decodeURIComponent(new URL(uri).pathname).replace(/\/$/, '');
}
