import { readFileSync } from 'node:fs';
import { basename, resolve } from 'node:path';
import { pathToFileURL } from 'node:url';
import { build } from 'vite';

// Runs a script that imports the app's source, with the tests' stand-ins for native modules.
// Usage: node scripts/runInNode.mjs SCRIPT [ARGUMENT...]

const [script] = process.argv.splice(2, 1);
const standIns = JSON.parse(readFileSync('test/standIns/modules.json', 'utf8'));
const outDir = resolve('node_modules/.cache/scripts', basename(script, '.js'));

await build({
  configFile: false,
  logLevel: 'warn',
  resolve: {
    alias: Object.entries(standIns).map(([find, file]) => ({ find, replacement: resolve('test/standIns', file) })),
  },
  build: {
    ssr: script,
    outDir,
    rolldownOptions: { output: { entryFileNames: 'main.mjs', chunkFileNames: '[name].mjs' } },
  },
});
await import(pathToFileURL(resolve(outDir, 'main.mjs')).href);
