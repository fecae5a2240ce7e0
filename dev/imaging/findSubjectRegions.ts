import type { ImageRectangle, ImageSize } from '@snipstow/core';

export interface Bitmap extends ImageSize {
  /** Four bytes per pixel: red, green, blue and alpha. */
  pixels: Uint8Array;
}

export interface SubjectRegion {
  pixelIndexes: number[];
  bounds: ImageRectangle;
}

const MAX_BACKGROUND_CHANNEL_DIFFERENCE = 12;
const MAX_HOLE_CHANNEL_DIFFERENCE = 1;
const MIN_WHITE_CHANNEL_VALUE = 235;
const MIN_UNIFORM_BORDER_RATIO = 0.95;
const MIN_SUBJECT_AREA_RATIO = 0.004;

function listBorderIndexes({ width, height }: ImageSize): number[] {
  const indexes: number[] = [];
  for (let x = 0; x < width; x += 1) indexes.push(x, (height - 1) * width + x);
  for (let y = 0; y < height; y += 1) indexes.push(y * width, (y + 1) * width - 1);
  return indexes;
}

/** The top left pixel defines the background color. */
function hasBackgroundColor({ pixels }: Bitmap, index: number, maxDifference: number): boolean {
  for (let channel = 0; channel < 3; channel += 1) {
    const difference = (pixels[index * 4 + channel] ?? 0) - (pixels[channel] ?? 0);
    if (Math.abs(difference) > maxDifference) return false;
  }
  return true;
}

/** Finds enclosed background, as in a mug's handle. Enclosed white is more likely the subject. */
function listHoleIndexes(bitmap: Bitmap, visitedFlags: Uint8Array): number[] {
  if (Math.min(...bitmap.pixels.subarray(0, 3)) >= MIN_WHITE_CHANNEL_VALUE) return [];
  const indexes: number[] = [];
  visitedFlags.forEach((flag, index) => {
    if (flag === 0 && hasBackgroundColor(bitmap, index, MAX_HOLE_CHANNEL_DIFFERENCE))
      indexes.push(index);
  });
  return indexes;
}

/** A flood fill. It marks each returned index in `visitedFlags`, and skips marked ones. */
function fillRegion(
  width: number,
  visitedFlags: Uint8Array,
  seedIndexes: number[],
  isInRegion: (index: number) => boolean,
): number[] {
  const region: number[] = [];
  function visitPixel(index: number): void {
    if (visitedFlags[index] !== 0 || !isInRegion(index)) return;
    visitedFlags[index] = 1;
    region.push(index);
  }

  seedIndexes.forEach(visitPixel);
  for (const index of region) {
    if (index % width > 0) visitPixel(index - 1);
    if (index % width < width - 1) visitPixel(index + 1);
    visitPixel(index - width);
    visitPixel(index + width);
  }
  return region;
}

function getRegionBounds({ width, height }: ImageSize, pixelIndexes: number[]): ImageRectangle {
  let [left, top, right, bottom] = [width, height, 0, 0];
  for (const index of pixelIndexes) {
    left = Math.min(left, index % width);
    right = Math.max(right, index % width);
    top = Math.min(top, Math.floor(index / width));
    bottom = Math.max(bottom, Math.floor(index / width));
  }
  return { x: left, y: top, width: right - left + 1, height: bottom - top + 1 };
}

/** Returns the separate regions on a uniform background, and none for any other background. */
export function findSubjectRegions(bitmap: Bitmap): SubjectRegion[] {
  const isBackground = (index: number): boolean =>
    hasBackgroundColor(bitmap, index, MAX_BACKGROUND_CHANNEL_DIFFERENCE);
  const borderIndexes = listBorderIndexes(bitmap);
  const uniformBorderRatio = borderIndexes.filter(isBackground).length / borderIndexes.length;
  if (uniformBorderRatio < MIN_UNIFORM_BORDER_RATIO) return [];

  const visitedFlags = new Uint8Array(bitmap.width * bitmap.height);
  fillRegion(bitmap.width, visitedFlags, borderIndexes, isBackground);
  fillRegion(bitmap.width, visitedFlags, listHoleIndexes(bitmap, visitedFlags), isBackground);

  const regions: SubjectRegion[] = [];
  for (let seed = visitedFlags.indexOf(0); seed !== -1; seed = visitedFlags.indexOf(0, seed)) {
    const pixelIndexes = fillRegion(bitmap.width, visitedFlags, [seed], () => true);
    if (pixelIndexes.length >= visitedFlags.length * MIN_SUBJECT_AREA_RATIO) {
      regions.push({ pixelIndexes, bounds: getRegionBounds(bitmap, pixelIndexes) });
    }
  }
  return regions;
}
