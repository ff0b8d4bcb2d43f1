// The rules that checkRelease.ts applies. Each function returns one message per violation.

export type ManifestPermission = { $: { 'android:name': string; 'tools:node'?: string } };

const PERMISSION_PATTERN = /<uses-permission[^>]*?android:name="([^"]+)"/g;
const DEVELOPMENT_SOURCE_PATTERN =
  /^\/?(dev|test|e2e|scripts)\/|\.test\.tsx?$|node_modules\/(sql\.js|react-native-web)\//;

export function findUnblockedPermissions(
  appPermissions: readonly ManifestPermission[],
  libraryManifests: Record<string, string>,
): string[] {
  const blockedNames = appPermissions
    .filter(({ $ }) => $['tools:node'] === 'remove')
    .map(({ $ }) => $['android:name']);
  const declarations = [
    ...appPermissions.map(({ $ }) => ({ source: 'the app manifest', name: $['android:name'] })),
    ...Object.entries(libraryManifests).flatMap(([source, xml]) =>
      [...xml.matchAll(PERMISSION_PATTERN)].map(([, name = '']) => ({ source, name })),
    ),
  ];
  return declarations
    .filter(({ name }) => !blockedNames.includes(name))
    .map(({ name, source }) => `${name} from ${source} is not in android.blockedPermissions.`);
}

export function findUsageDescriptions(infoPlist: object): string[] {
  return Object.keys(infoPlist)
    .filter((key) => key.includes('UsageDescription'))
    .map((key) => `Info.plist contains ${key}.`);
}

export function findDevelopmentSources(sourcePaths: readonly string[]): string[] {
  return sourcePaths
    .filter((sourcePath) => DEVELOPMENT_SOURCE_PATTERN.test(sourcePath))
    .map((sourcePath) => `A native bundle contains ${sourcePath}.`);
}
