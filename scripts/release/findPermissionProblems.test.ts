import { findPermissionProblems } from './findPermissionProblems';

const request = (name) => ({ $: { 'android:name': `android.permission.${name}` } });
const remove = (name) => ({ $: { ...request(name).$, 'tools:node': 'remove' } });

function findAndroidProblems(permissionsByPath) {
  const androidManifests = Object.entries(permissionsByPath).map(([path, permissions]) => ({ path, permissions }));
  return findPermissionProblems({ androidManifests, infoPlistKeys: [] });
}

test("a library's permission is reported with its manifest", () => {
  expect(findAndroidProblems({ main: [], library: [request('RECORD_AUDIO')] })).toEqual([
    'android: library asks for android.permission.RECORD_AUDIO',
  ]);
});

test('a permission that a higher manifest removes is not reported', () => {
  expect(findAndroidProblems({ release: [remove('INTERNET')], main: [request('INTERNET')] })).toEqual([]);
});

test('a removal in a lower manifest has no effect', () => {
  expect(findAndroidProblems({ main: [request('INTERNET')], library: [remove('INTERNET')] })).toHaveLength(1);
});

test('an iOS usage description is reported', () => {
  const infoPlistKeys = ['CFBundleName', 'NSMicrophoneUsageDescription'];
  expect(findPermissionProblems({ androidManifests: [], infoPlistKeys })).toEqual([
    'ios: Info.plist has NSMicrophoneUsageDescription',
  ]);
});
