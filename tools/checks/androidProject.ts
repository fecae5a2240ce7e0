import assert from 'node:assert/strict';
import { existsSync, readFileSync } from 'node:fs';
import { XML } from 'expo/config-plugins';
import { readAppFile } from './appFiles';
import { listNativeDependencies } from './autolinking';

type XmlElement = { $: Record<string, string> } & Record<string, XmlElement[]>;

const APP_MANIFEST_PATH = 'android/app/src/main/AndroidManifest.xml';

const EXPECTED_PERMISSIONS = [
  'ACCESS_NETWORK_STATE',
  'CAMERA',
  'INTERNET',
  'POST_NOTIFICATIONS',
  'RECEIVE_BOOT_COMPLETED',
  'VIBRATE',
  'WAKE_LOCK',
].map((name) => `android.permission.${name}`);

const METRICS_COMPONENTS = [
  'backends.TransportBackendDiscovery',
  'scheduling.jobscheduling.JobInfoSchedulerService',
  'scheduling.jobscheduling.AlarmManagerSchedulerBroadcastReceiver',
].map((name) => `com.google.android.datatransport.runtime.${name}`);

/** Returns the attributes of each element at `elementPath`, such as `manifest/application`. */
async function selectAttributes(xml: string, elementPath: string): Promise<XmlElement['$'][]> {
  let elements = [(await XML.parseXMLAsync(xml)) as XmlElement];
  for (const tagName of elementPath.split('/')) {
    elements = elements.flatMap((element) => element[tagName] ?? []);
  }
  return elements.map((element) => element.$);
}

function isRemoved(attributes: XmlElement['$']): boolean {
  return attributes['tools:node'] === 'remove';
}

function getName(attributes: XmlElement['$']): string | undefined {
  return attributes['android:name'];
}

export async function assertPermissions(): Promise<void> {
  const permissions = await selectAttributes(
    readAppFile(APP_MANIFEST_PATH),
    'manifest/uses-permission',
  );
  const requestedNames = permissions.filter((permission) => !isRemoved(permission)).map(getName);
  assert.deepEqual(requestedNames.sort(), EXPECTED_PERMISSIONS);

  for (const packageName of listNativeDependencies('android')) {
    const manifestPath = `node_modules/${packageName}/android/src/main/AndroidManifest.xml`;
    if (!existsSync(manifestPath)) continue;
    const manifest = readFileSync(manifestPath, 'utf8');
    for (const name of (await selectAttributes(manifest, 'manifest/uses-permission')).map(
      getName,
    )) {
      assert(
        permissions.map(getName).includes(name),
        `${packageName} adds ${name}, which the app neither declares nor removes`,
      );
    }
  }
}

export async function assertBackupExclusion(): Promise<void> {
  const [application] = await selectAttributes(
    readAppFile(APP_MANIFEST_PATH),
    'manifest/application',
  );
  assert.equal(application?.['android:allowBackup'], 'false', 'allowBackup is not false');
  assert.equal(application['android:dataExtractionRules'], '@xml/data_extraction_rules');

  const rules = readAppFile('android/app/src/main/res/xml/data_extraction_rules.xml');
  for (const section of ['cloud-backup', 'device-transfer']) {
    const exclusions = await selectAttributes(rules, `data-extraction-rules/${section}/exclude`);
    assert(
      exclusions.some(({ domain, path }) => domain === 'file' && path === '.'),
      `${section} does not exclude the file domain, which contains the data directory`,
    );
  }
}

export async function assertMetricsRemoval(): Promise<void> {
  const manifest = readAppFile(APP_MANIFEST_PATH);
  const components = [
    ...(await selectAttributes(manifest, 'manifest/application/service')),
    ...(await selectAttributes(manifest, 'manifest/application/receiver')),
  ];
  const removedNames = components.filter(isRemoved).map(getName);
  for (const name of METRICS_COMPONENTS)
    assert(removedNames.includes(name), `${name} is not removed`);
}

export function assertAndroidFonts(): void {
  assert(
    /^\s*sourceSets\.main\.assets\.srcDir '\.\.\/\.\.\/src\/assets'$/m.test(
      readAppFile('android/app/build.gradle'),
    ),
    'src/assets is not an asset directory in android/app/build.gradle',
  );
}
