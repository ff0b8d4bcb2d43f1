// Checks the release configuration, and the bundles that `npm run build` wrote to dist/.

import { execSync } from 'node:child_process';
import { readdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';

import {
  findDevelopmentSources,
  findUnblockedPermissions,
  findUsageDescriptions,
  type ManifestPermission,
} from './releaseRules';

type NativeConfig = {
  android: { manifest: { manifest: { 'uses-permission': ManifestPermission[] } } };
  ios: { infoPlist: object };
};

function listFiles(directory: string, pattern: RegExp): string[] {
  const filePaths = readdirSync(directory, { recursive: true, encoding: 'utf8' }).filter(
    (filePath) => pattern.test(filePath),
  );
  if (filePaths.length === 0) throw new Error(`No file in ${directory} matches ${pattern}.`);
  return filePaths.map((filePath) => path.join(directory, filePath));
}

function readJsonFile<Value>(filePath: string): Value {
  return JSON.parse(readFileSync(filePath, 'utf8'));
}

function measureAndroidExport(): number {
  type Metadata = { fileMetadata: { android: { bundle: string; assets: { path: string }[] } } };
  const { bundle, assets } = readJsonFile<Metadata>('dist/metadata.json').fileMetadata.android;
  const filePaths = new Set([bundle, ...assets.map((asset) => asset.path)]);
  return [...filePaths].reduce(
    (sum, filePath) => sum + statSync(path.join('dist', filePath)).size,
    0,
  );
}

const introspection = execSync('npx expo config --type introspect --json', { encoding: 'utf8' });
const { android, ios }: NativeConfig = JSON.parse(introspection)._internal.modResults;
const manifestPaths = listFiles('node_modules', /src[\\/]main[\\/]AndroidManifest\w*\.xml$/);
const libraryManifests = Object.fromEntries(
  manifestPaths.map((filePath) => [filePath, readFileSync(filePath, 'utf8')]),
);
const sourcePaths = listFiles('dist', /\.map$/).flatMap(
  (filePath) => readJsonFile<{ sources: string[] }>(filePath).sources,
);

const violations = [
  ...findUnblockedPermissions(android.manifest.manifest['uses-permission'], libraryManifests),
  ...findUsageDescriptions(ios.infoPlist),
  ...findDevelopmentSources(sourcePaths),
];
violations.forEach((violation) => console.error(violation));
console.log(
  `Checked ${manifestPaths.length} library manifests and ${sourcePaths.length} bundled files: ${violations.length} violations.`,
);
console.log(`Android export: ${(measureAndroidExport() / 1e6).toFixed(2)} MB.`);
process.exitCode = violations.length > 0 ? 1 : 0;
