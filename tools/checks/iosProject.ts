import assert from 'node:assert/strict';
import plist from '@expo/plist';
import { IOSConfig } from 'expo/config-plugins';
import { APP_DIRECTORY, listAppDirectory, readAppFile, readAppManifest } from './appFiles';

const USAGE_DESCRIPTION_KEYS = ['NSCameraUsageDescription', 'NSPhotoLibraryUsageDescription'];

/** The part of the untyped `xcode` package that the checks call. */
interface XcodeProject {
  getBuildProperty: (name: string, configuration: string) => string | undefined;
  getFirstTarget: () => { uuid: string };
  pbxResourcesBuildPhaseObj: (targetId: string) => { files: { comment: string }[] };
}

function readPlist(fileName: string): Record<string, unknown> {
  return plist.parse(readAppFile(`ios/Snipstow/${fileName}`)) as Record<string, unknown>;
}

function readXcodeProject(): XcodeProject {
  return IOSConfig.XcodeUtils.getPbxproj(APP_DIRECTORY) as XcodeProject;
}

function assertResources(fileNames: string[]): void {
  const project = readXcodeProject();
  const { files } = project.pbxResourcesBuildPhaseObj(project.getFirstTarget().uuid);
  for (const fileName of fileNames) {
    assert(
      files.some(({ comment }) => comment === `${fileName} in Resources`),
      `${fileName} is not in the Resources build phase`,
    );
  }
}

export function assertUsageDescriptions(): void {
  const info = readPlist('Info.plist');
  const keys = Object.keys(info).filter((key) => key.endsWith('UsageDescription'));
  assert.deepEqual(keys.sort(), USAGE_DESCRIPTION_KEYS);
  for (const key of keys) assert(info[key], `${key} is empty`);
}

export function assertSceneManifest(): void {
  const sceneManifest = readPlist('Info.plist').UIApplicationSceneManifest ?? null;
  assert.match(
    JSON.stringify(sceneManifest),
    /"UISceneDelegateClassName":"EXExpoAppSceneDelegate"/,
  );
}

export function assertIosFonts(): void {
  const fontNames = listAppDirectory('src/assets/fonts').filter((name) => name.endsWith('.ttf'));
  assert.deepEqual(readPlist('Info.plist').UIAppFonts, fontNames.sort());
  assertResources(fontNames);
}

export function assertPrivacyManifest(): void {
  const manifest = readPlist('PrivacyInfo.xcprivacy');
  assert.equal(manifest.NSPrivacyTracking, false, 'NSPrivacyTracking is not false');
  assert.deepEqual(manifest.NSPrivacyCollectedDataTypes, []);
  assertResources(['PrivacyInfo.xcprivacy']);
}

export function assertCloudKitEntitlements(): void {
  const entitlements = readPlist('Snipstow.entitlements');
  assert.deepEqual(entitlements['com.apple.developer.icloud-services'], ['CloudKit']);
  assert.deepEqual(entitlements['com.apple.developer.icloud-container-identifiers'], [
    'iCloud.app.snipstow',
  ]);
}

/** Android and the Settings screen read the version from package.json; Xcode cannot. */
export function assertMarketingVersion(): void {
  const marketingVersion = readXcodeProject().getBuildProperty('MARKETING_VERSION', 'Release');
  assert.equal(marketingVersion, readAppManifest().version);
}
