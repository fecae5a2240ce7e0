import { CodedError } from '@snipstow/domain';

export class PhotoError extends CodedError<'photoUnreadable' | 'photoTooLarge'> {}

export type CutoutErrorCode = 'cutoutUnsupported' | 'cutoutModelDownloading' | 'cutoutFailed';

export class CutoutError extends CodedError<CutoutErrorCode> {}

export interface ImageSize {
  width: number;
  height: number;
}

/** Integer pixel coordinates, from the top left corner of the upright image. */
export interface ImageRectangle extends ImageSize {
  x: number;
  y: number;
}

export interface JpegOptions {
  /** Applied before scaling. It must lie inside the image. */
  crop?: ImageRectangle;
  /** The limit for the longer side. A smaller image is never enlarged. */
  maxDimension?: number;
}

/** Both functions reject with `photoUnreadable` for a file that is not a decodable image. */
export interface ImageProcessor {
  /** Reads the size without decoding the pixels. EXIF orientation may not be applied. */
  getImageSize: (path: string) => Promise<ImageSize>;
  /** Writes an upright JPEG without metadata to a temporary file, and returns its path. */
  encodeJpeg: (sourcePath: string, options: JpegOptions) => Promise<string>;
}

export interface Subject {
  /** A temporary PNG that is transparent outside the subject. It may have transparent margins. */
  pngPath: string;
}

export interface LocatedSubject extends Subject {
  /** The subject's bounding box in the segmented photo. */
  bounds: ImageRectangle;
}

/** Takes an upright photo of at most 1600 px. Failures reject with a `CutoutError`. */
export interface Cutout {
  /** Returns all subjects as one image, or null when the photo has no subject. */
  segment: (photoPath: string) => Promise<Subject | null>;
  /** Returns one image per separate subject. */
  segmentSubjects: (photoPath: string) => Promise<LocatedSubject[]>;
}

/** `cutout` trims a transparent PNG to its subject; `crop` takes a photo's center square. */
export type ThumbnailStyle = 'cutout' | 'crop';

export interface ThumbnailRenderer {
  /** Writes a 512 px transparent PNG with the outline and shadow to `outputPath`. */
  renderToFile: (sourcePath: string, style: ThumbnailStyle, outputPath: string) => Promise<void>;
}
