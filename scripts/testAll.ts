// Runs every Jest project and the end-to-end tests on one stack, then prints the combined count.
import { existsSync, mkdtempSync, readFileSync, rmSync } from 'node:fs';
import os from 'node:os';
import path from 'node:path';

import { runOnTestStack } from './runOnTestStack';

/** Jest would use one worker on two cores, although most tests wait for the emulators. */
const JEST_WORKER_COUNT = Math.max(2, os.availableParallelism() - 1);

interface JestReport {
  numPassedTests: number;
  numFailedTests: number;
  numRuntimeErrorTestSuites: number;
}

interface PlaywrightReport {
  stats: { expected: number; unexpected: number };
}

function readReport<Report>(reportPath: string): Report {
  return JSON.parse(readFileSync(reportPath, 'utf8')) as Report;
}

function printTotals(jest: JestReport, { stats }: PlaywrightReport): void {
  const passedCount = jest.numPassedTests + stats.expected;
  const failedCount = jest.numFailedTests + jest.numRuntimeErrorTestSuites + stats.unexpected;
  console.log(`${passedCount} passed, ${failedCount} failed`);
}

async function main(): Promise<void> {
  const reportDirectory = mkdtempSync(path.join(os.tmpdir(), 'snaptill-reports-'));
  const jestPath = path.join(reportDirectory, 'jest.json');
  const playwrightPath = path.join(reportDirectory, 'playwright.json');
  process.env.PLAYWRIGHT_JSON_OUTPUT_FILE = playwrightPath;

  const hasPassed = await runOnTestStack(
    [
      // First, because the emulator is slower after Jest's hundreds of sellers.
      ['playwright', 'test', '--reporter=list,json'],
      ['jest', `--maxWorkers=${JEST_WORKER_COUNT}`, '--json', `--outputFile=${jestPath}`],
    ],
    { needsPreview: true },
  );

  if (existsSync(jestPath) && existsSync(playwrightPath)) {
    printTotals(readReport(jestPath), readReport(playwrightPath));
  }
  rmSync(reportDirectory, { recursive: true });
  process.exit(hasPassed ? 0 : 1);
}

void main();
