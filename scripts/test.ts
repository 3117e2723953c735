// Runs every check. Name steps to run only those: `npm test -- lint unit`.
import { browserOnPath } from '../e2e/support/browser';
import { exportPhones } from './export-phones';
import { main, run } from './run';

const STEPS: Record<string, () => Promise<void>> = {
  lint: () => run('npm run --silent lint'),
  types: () => run('npm run --silent types'),
  unit: () => run('jest'),
  export: () => exportPhones(),
  browser: async () => {
    if (!browserOnPath()) await run('playwright install chromium');
    await run('playwright test', 'e2e');
  },
};

main(async () => {
  const named = process.argv.slice(2);
  for (const name of named.length > 0 ? named : Object.keys(STEPS)) {
    const step = STEPS[name];
    if (!step) throw new Error(`Unknown step "${name}". Choose from: ${Object.keys(STEPS).join(', ')}.`);
    console.log(`\n== ${name}`);
    await step();
  }
});
