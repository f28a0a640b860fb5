// Exports the production Android and iOS bundles, and fails if one holds dev code or is too large.
import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';

const FRONTEND_DIRECTORY = path.join(import.meta.dirname, '..', 'frontend');
const BUNDLE_DIRECTORY = path.join(FRONTEND_DIRECTORY, 'dist', '_expo', 'static', 'js');
const PLATFORMS = ['android', 'ios'];
const MAX_BUNDLE_BYTES = 6_000_000;
const DEV_SOURCE_PATTERN = /(^|\/)frontend\/(dev|test)\/|@kasoti\/frontend-dev/;

function exportBundles() {
  execFileSync('npm', ['run', 'export', '--', '--source-maps'], {
    cwd: FRONTEND_DIRECTORY,
    env: { EXPO_PUBLIC_API_URL: 'https://api.example.com', ...process.env },
    stdio: 'inherit',
  });
}

function listProblems(platform) {
  const directory = path.join(BUNDLE_DIRECTORY, platform);
  const bundleName = readdirSync(directory).find((name) => name.endsWith('.hbc'));
  const bundlePath = path.join(directory, bundleName);
  const { sources } = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8'));
  const { size } = statSync(bundlePath);
  console.log(`${platform}: ${sources.length} modules, ${(size / 1e6).toFixed(2)} MB`);

  const problems = sources
    .filter((source) => DEV_SOURCE_PATTERN.test(source))
    .map((source) => `The ${platform} bundle contains ${source}`);
  if (!sources.some((source) => source.endsWith('frontend/index.ts'))) {
    problems.push(`The ${platform} source map does not list frontend/index.ts`);
  }
  if (size > MAX_BUNDLE_BYTES) {
    problems.push(`The ${platform} bundle has ${size} bytes, at most ${MAX_BUNDLE_BYTES} allowed`);
  }
  return problems;
}

exportBundles();
const problems = PLATFORMS.flatMap(listProblems);
if (problems.length > 0) {
  console.error(problems.join('\n'));
  process.exit(1);
}
