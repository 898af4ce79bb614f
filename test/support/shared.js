import { existsSync, readdirSync } from 'node:fs';
import { resolve } from 'node:path';

// Real sample files and Tink's answers lie beside the checkout, not in it.

export const sharedPath = (...parts) => resolve('../shared', ...parts);
export const samplePath = (name) => sharedPath('samples', name);
export const sampleNames = () => readdirSync(sharedPath('samples'));

/** A `describe` that says so and skips without ../shared. In CI it fails instead. */
export function describeWithShared(name, body) {
  if (existsSync(sharedPath('samples'))) return describe(name, body);
  if (process.env.CI) throw new Error(`"${name}" needs ../shared, which CI must have.`);
  process.stderr.write(`Skipping "${name}": it needs ../shared.\n`);
  return test.skip(`${name} (needs ../shared)`, () => {});
}
