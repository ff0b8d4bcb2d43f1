import {
  findDevelopmentSources,
  findUnblockedPermissions,
  findUsageDescriptions,
} from './releaseRules';

const LIBRARY_MANIFESTS = {
  camera: '<uses-permission\n android:name="android.permission.CAMERA" />',
};

test('a permission in a library manifest is a violation', () => {
  expect(findUnblockedPermissions([], LIBRARY_MANIFESTS)).toEqual([
    expect.stringContaining('CAMERA from camera'),
  ]);
});

test('a permission in the app manifest is a violation', () => {
  expect(
    findUnblockedPermissions([{ $: { 'android:name': 'android.permission.INTERNET' } }], {}),
  ).toHaveLength(1);
});

test('a blocked permission is not a violation', () => {
  const blockedPermission = {
    $: { 'android:name': 'android.permission.CAMERA', 'tools:node': 'remove' },
  };
  expect(findUnblockedPermissions([blockedPermission], LIBRARY_MANIFESTS)).toEqual([]);
});

test('an iOS usage description is a violation', () => {
  expect(findUsageDescriptions({ CFBundleName: 'x', NSCameraUsageDescription: 'x' })).toHaveLength(
    1,
  );
});

test('a bundled file from dev/ or test/ is a violation', () => {
  const sourcePaths = [
    '/dev/sampleData.ts',
    '/test/support/user.ts',
    '/src/lib/run.ts',
    '/node_modules/expo/dev/index.js',
  ];
  expect(findDevelopmentSources(sourcePaths)).toHaveLength(2);
});
