import { JsiSkApi } from '@shopify/react-native-skia/lib/commonjs/skia/web';
import { drawEncodedImage } from '@snipstow/dev/imaging/canvasImages';
import { loadCanvasKit } from '@snipstow/dev/wasm/loadCanvasKit';
import { renderThumbnail } from './renderThumbnail';

const RED = [255, 0, 0, 255];
const CENTER = 256;

let canvasKit;
let skia;

beforeAll(async () => {
  canvasKit = await loadCanvasKit();
  skia = JsiSkApi(canvasKit);
});

/** Each rectangle is `[color, x, y, width, height]`, drawn on a transparent background. */
function drawPng(width, height, rectangles) {
  return drawEncodedImage(canvasKit, { width, height }, 'png', (canvas) => {
    const paint = new canvasKit.Paint();
    for (const [color, ...bounds] of rectangles) {
      paint.setColor(canvasKit.parseColorString(color));
      canvas.drawRect(canvasKit.XYWHRect(...bounds), paint);
    }
  });
}

function renderPixels(sourceBytes, style) {
  const png = renderThumbnail(skia, sourceBytes, style);
  const image = skia.Image.MakeImageFromEncoded(skia.Data.fromBytes(png));
  const imageInfo = { ...image.getImageInfo(), alphaType: canvasKit.AlphaType.Unpremul.value };
  const pixels = image.readPixels(0, 0, imageInfo);
  const { width, height } = imageInfo;
  const getPixel = (x, y) => [...pixels.subarray((y * width + x) * 4, (y * width + x + 1) * 4)];
  const centerRow = Array.from({ length: width }, (_value, x) => getPixel(x, CENTER));
  return { width, height, getPixel, centerRow };
}

const isRed = ([red, green, , alpha]) => red > 200 && green < 128 && alpha === 255;
const isWhite = (pixel) => pixel.every((channel) => channel > 160);

describe('a cutout', () => {
  let thumbnail;

  beforeAll(() => {
    thumbnail = renderPixels(drawPng(640, 480, [['#FF0000', 40, 60, 200, 100]]), 'cutout');
  });

  it('is a 512 px square', () => {
    expect(thumbnail).toMatchObject({ width: 512, height: 512 });
  });

  it('is transparent around the subject', () => {
    expect(thumbnail.getPixel(CENTER, 60)).toEqual([0, 0, 0, 0]);
  });

  it('centers an off-center subject and fits it to 432 px', () => {
    expect(thumbnail.centerRow.findIndex(isRed)).toBe(40);
    expect(thumbnail.centerRow.filter(isRed)).toHaveLength(432);
  });

  it('has a 6 px white outline on each side', () => {
    expect(thumbnail.centerRow.slice(0, CENTER).filter(isWhite)).toHaveLength(6);
    expect(thumbnail.centerRow.slice(CENTER).filter(isWhite)).toHaveLength(6);
  });

  it('has no dark fringe between the subject and the outline', () => {
    const redChannels = thumbnail.centerRow.slice(36, 46).map(([red]) => red);

    expect(Math.min(...redChannels)).toBeGreaterThanOrEqual(254);
  });

  it('casts a translucent dark shadow below the outline', () => {
    const [red, , , alpha] = thumbnail.getPixel(CENTER, 378);

    expect(red).toBeLessThan(50);
    expect(alpha).toBeGreaterThan(10);
    expect(alpha).toBeLessThan(100);
  });
});

describe('a crop', () => {
  it('shows only the center square of the photo', () => {
    const photo = drawPng(900, 300, [
      ['#0000FF', 0, 0, 900, 300],
      ['#FF0000', 298, 0, 304, 300],
    ]);

    const { centerRow } = renderPixels(photo, 'crop');

    expect(centerRow.filter(isRed)).toHaveLength(416);
  });

  it('has rounded corners', () => {
    const { getPixel } = renderPixels(drawPng(100, 100, [['#FF0000', 0, 0, 100, 100]]), 'crop');

    expect(getPixel(CENTER, 50)).toEqual(RED);
    expect(getPixel(50, 50)).not.toEqual(RED);
  });

  it('averages fine stripes instead of aliasing them', () => {
    const stripes = Array.from({ length: 800 }, (_value, index) => [
      '#000000',
      index * 2,
      0,
      1,
      1600,
    ]);
    const photo = drawPng(1600, 1600, [['#FFFFFF', 0, 0, 1600, 1600], ...stripes]);

    const { centerRow } = renderPixels(photo, 'crop');

    const deviations = centerRow.slice(60, 450).map(([red]) => Math.abs(red - 128));
    expect(Math.max(...deviations)).toBeLessThan(8);
  });
});

it('outlines a subject that is 1 px wide', () => {
  const { centerRow } = renderPixels(drawPng(1, 432, [['#FF0000', 0, 0, 1, 432]]), 'cutout');

  expect(centerRow[CENTER - 3]).toEqual([255, 255, 255, 255]);
});

it('rejects a cutout without a visible pixel', () => {
  expect(() => renderThumbnail(skia, drawPng(64, 64, []), 'cutout')).toThrow(
    expect.objectContaining({ code: 'cutoutFailed' }),
  );
});

it('rejects bytes that are not an image', () => {
  expect(() => renderThumbnail(skia, new Uint8Array([1, 2, 3]), 'crop')).toThrow(
    expect.objectContaining({ code: 'photoUnreadable' }),
  );
});
