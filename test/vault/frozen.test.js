import { cpSync } from 'node:fs';
import { basename } from 'node:path';
import { CREDENTIALS, FILES, FOLDERS } from '../fixtures/format1';
import { phone } from '../standIns/phone';
import { readVault } from '../support/referenceReader';
import { TestVault } from '../support/TestVault';

beforeEach(() => {
  phone.reset();
  cpSync('test/fixtures/format1', phone.vault, { recursive: true });
  phone.keychain.set('app.privatefilevault.secret', { password: CREDENTIALS.secret });
});

test('the frozen format 1 vault opens whole', async () => {
  const app = await new TestVault().launch();
  expect(app.status).toMatchObject({
    hint: 'A year, and one more',
    settings: { autoLockSeconds: 60, sort: 'date', ascending: false, view: 'grid' },
  });
  await app.vault.unlock(CREDENTIALS.passKey);

  const contents = Object.entries(FILES).map(([path, bytes]) => [path, bytes.toString('latin1')]);
  expect(await app.audit((path) => [CREDENTIALS.passwords[basename(path)]])).toEqual({
    ...FOLDERS,
    ...Object.fromEntries(contents),
  });
  expect(await app.find('Photos/مرحبا 🎉.jpg')).toMatchObject({ hasThumbnail: true, modifiedAt: 1.6e12 });
});

test('a reader written from the format’s description opens it too', () => {
  expect(readVault(phone.vault, CREDENTIALS).files).toEqual(FILES);
});
