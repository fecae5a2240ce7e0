import { readFile } from 'node:fs/promises';
import { chromium } from '@playwright/test';
import { findChromiumPath } from '@snipstow/dev/findChromiumPath';
import { ICON_STYLES, type IconStyle } from './iconStyles';

interface IconFile {
  path: string;
  pixelSize: number;
  style: IconStyle;
}

const IOS_ASSET_DIRECTORY = 'apps/mobile/ios/Snipstow/Images.xcassets';
const ANDROID_RESOURCE_DIRECTORY = 'apps/mobile/android/app/src/main/res';
const ANDROID_DENSITY_SCALES = { mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4 };
const LAUNCH_LOGO_SIZE = 120;

const ANDROID_RESOURCES = [
  { type: 'mipmap', name: 'ic_launcher', size: 48, style: 'rounded' },
  { type: 'mipmap', name: 'ic_launcher_background', size: 108, style: 'adaptiveBackground' },
  { type: 'mipmap', name: 'ic_launcher_foreground', size: 108, style: 'adaptiveForeground' },
  { type: 'mipmap', name: 'ic_launcher_monochrome', size: 108, style: 'adaptiveMonochrome' },
  { type: 'drawable', name: 'ic_notification', size: 24, style: 'notification' },
  { type: 'drawable', name: 'launch_logo', size: LAUNCH_LOGO_SIZE, style: 'rounded' },
] as const;

function listIosFiles(): IconFile[] {
  const appIcons = (['light', 'dark', 'tinted'] as const).map((appearance) => ({
    path: `${IOS_ASSET_DIRECTORY}/AppIcon.appiconset/${appearance}.png`,
    pixelSize: 1024,
    style: ICON_STYLES[appearance],
  }));
  const launchLogos = [2, 3].map((scale) => ({
    path: `${IOS_ASSET_DIRECTORY}/LaunchLogo.imageset/logo@${scale}x.png`,
    pixelSize: LAUNCH_LOGO_SIZE * scale,
    style: ICON_STYLES.rounded,
  }));
  return [...appIcons, ...launchLogos];
}

function listAndroidFiles(): IconFile[] {
  return Object.entries(ANDROID_DENSITY_SCALES).flatMap(([density, scale]) =>
    ANDROID_RESOURCES.map(({ type, name, size, style }) => ({
      path: `${ANDROID_RESOURCE_DIRECTORY}/${type}-${density}/${name}.png`,
      pixelSize: size * scale,
      style: ICON_STYLES[style],
    })),
  );
}

function createIconPage(markSvg: string, style: IconStyle): string {
  const { background = 'none', cornerRadius = 0, markScale, markCss = '' } = style;
  return `
    <style>
      main { position: fixed; inset: 0; background: ${background}; border-radius: ${cornerRadius * 100}% }
      main svg { display: block; scale: ${markScale} }
      ${markCss}
    </style>
    <svg height="0">
      <filter id="stencil">
        <feColorMatrix values="0 0 0 0 1  0 0 0 0 1  0 0 0 0 1  1 0 0 1 -1" />
      </filter>
    </svg>
    <main>${markSvg}</main>`;
}

async function generateIcons(): Promise<void> {
  const markSvg = await readFile('tools/icons/mark.svg', 'utf8');
  const iconFiles = [...listIosFiles(), ...listAndroidFiles()];
  const browser = await chromium.launch({ executablePath: findChromiumPath() });
  try {
    const page = await browser.newPage();
    for (const { path, pixelSize, style } of iconFiles) {
      await page.setViewportSize({ width: pixelSize, height: pixelSize });
      await page.setContent(createIconPage(markSvg, style));
      await page.screenshot({ path, omitBackground: true });
    }
  } finally {
    await browser.close();
  }
  console.log(`Wrote ${iconFiles.length} images.`);
}

void generateIcons();
