// Runs every check. Name steps to run only those: `npm test -- lint unit`.
import { browserOnPath } from '../e2e/support/browser';
import { exportPhones } from './export-phones';
import { main, run } from './run';

const STEPS: Record<string, () => Promise<void>> = {
  lint: () => run('npm run --silent lint'),
  types: () => run('npm run --silent types'),
  // With more room for short-lived objects, Jest's workers collect garbage less often.
  unit: () => run('node --max-semi-space-size=64 node_modules/jest/bin/jest.js'),
  export: () => exportPhones(),
  browser: async () => {
    if (!browserOnPath()) await run('playwright install chromium');
    await run('playwright test', 'e2e');
  },
};

/** The steps of one stage run side by side, since each of those keeps only one core busy for most of its time. */
const STAGES = [['lint', 'types', 'export'], ['unit'], ['browser']];

main(async () => {
  const named = process.argv.slice(2);
  const unknown = named.find((name) => !STEPS[name]);
  if (unknown) throw new Error(`Unknown step "${unknown}". Choose from: ${Object.keys(STEPS).join(', ')}.`);
  for (const stage of STAGES) {
    const steps = stage.filter((name) => named.length === 0 || named.includes(name));
    if (steps.length > 0)
      console.log(`
== ${steps.join(', ')}`);
    const results = await Promise.allSettled(steps.map((name) => STEPS[name]?.()));
    for (const result of results) if (result.status === 'rejected') throw result.reason;
  }
});
