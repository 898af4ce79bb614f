/** @import { Item } from '../vault/types' */

/** @type {Record<Item['kind'], import('./Icon').IconName>} */
export const KIND_ICONS = {
  folder: 'folder',
  image: 'image',
  video: 'film',
  audio: 'music',
  pdf: 'book-open-text',
  document: 'file-text',
  other: 'file',
};
