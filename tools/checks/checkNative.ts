import assert from 'node:assert/strict';
import {
  assertAndroidFonts,
  assertBackupExclusion,
  assertMetricsRemoval,
  assertPermissions,
} from './androidProject';
import { readAppManifest } from './appFiles';
import { assertAutolinking } from './autolinking';
import {
  assertCloudKitEntitlements,
  assertIosFonts,
  assertMarketingVersion,
  assertPrivacyManifest,
  assertSceneManifest,
  assertUsageDescriptions,
} from './iosProject';
import { runChecks } from './runChecks';
import { assertSourceSyntax } from './sourceSyntax';

/**
 * op-sqlite's podspec and Gradle file both read the package.json above ios/ and android/.
 * The SQLite builds in the tests always include FTS5, so no test can detect its absence.
 */
function assertFts5(): void {
  assert.equal(readAppManifest()['op-sqlite']?.fts5, true, 'op-sqlite.fts5 is not true');
}

void runChecks({
  'SQLite: FTS5': assertFts5,
  'iOS: autolinking': () => assertAutolinking('ios'),
  'iOS: Swift syntax': () => assertSourceSyntax('swift'),
  'iOS: usage descriptions': assertUsageDescriptions,
  'iOS: scene manifest': assertSceneManifest,
  'iOS: privacy manifest': assertPrivacyManifest,
  'iOS: CloudKit entitlements': assertCloudKitEntitlements,
  'iOS: fonts': assertIosFonts,
  'iOS: version': assertMarketingVersion,
  'Android: autolinking': () => assertAutolinking('android'),
  'Android: Kotlin syntax': () => assertSourceSyntax('kotlin'),
  'Android: permissions': assertPermissions,
  'Android: backup exclusion': assertBackupExclusion,
  'Android: ML Kit metrics removal': assertMetricsRemoval,
  'Android: fonts': assertAndroidFonts,
});
