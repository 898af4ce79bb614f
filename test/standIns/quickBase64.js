export const fromByteArray = (bytes) => Buffer.from(bytes).toString('base64');
