// The library implements Node's own interface on OpenSSL.
export { createCipheriv, createDecipheriv, hkdfSync, pbkdf2, randomBytes, randomUUID } from 'node:crypto';
