import { execFileSync } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:http';
import sirv from 'sirv';
import { cases } from '../contract/cases';
import { launchChromium } from '../support/chromium';
import { temporaryDirectory } from '../support/disk';

let server;
beforeAll(async () => {
  const site = temporaryDirectory();
  const vite = [
    'node_modules/vite/bin/vite.js',
    'build',
    'test/contract',
    '--config',
    'vite.config.mjs',
    '--outDir',
    site,
  ];
  execFileSync(process.execPath, vite, { stdio: 'pipe' });
  server = createServer(sirv(site)).listen(0, '127.0.0.1');
  await once(server, 'listening');
});
afterAll(() => server.close());

describe('the browser adapters', () => {
  test.each(Object.keys(cases))('%s', async (name) => {
    const browser = await launchChromium(temporaryDirectory());
    try {
      const [page] = browser.pages();
      await page.goto(`http://127.0.0.1:${server.address().port}/`);
      expect(await page.evaluate((one) => window.runCase(one), name)).toEqual(cases[name].expected);
    } finally {
      await browser.close();
    }
  });
});
