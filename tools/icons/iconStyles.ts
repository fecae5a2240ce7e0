/** One way to present mark.svg on a square canvas. */
export interface IconStyle {
  /** A CSS background. Without one, the canvas is transparent. */
  background?: string;
  /** As a fraction of the canvas width. */
  cornerRadius?: number;
  /** The width of the mark's view box, as a fraction of the canvas width. */
  markScale: number;
  /** CSS rules for the mark's elements. */
  markCss?: string;
}

const CYAN_BACKGROUND = 'linear-gradient(#2FDDF5, #06A6C8)';
const DARK_BACKGROUND = 'linear-gradient(#12394A, #030711)';

// An adaptive icon shows at least the central 66 dp circle of its 108 dp canvas.
const ADAPTIVE_MARK_SCALE = 0.62;

// The `stencil` filter turns black transparent, which separates the faces of the box.
const STENCIL_CSS = `
  #outline { display: none }
  #box { filter: url(#stencil) }
  .face { fill: white; stroke: black; stroke-width: 26 }
  .opening { fill: black }`;

export const ICON_STYLES = {
  light: { background: CYAN_BACKGROUND, markScale: 0.92 },
  dark: { background: DARK_BACKGROUND, markScale: 0.92 },
  tinted: { background: 'black', markScale: 0.92, markCss: 'svg { filter: grayscale(1) }' },
  rounded: { background: CYAN_BACKGROUND, markScale: 0.92, cornerRadius: 0.225 },
  adaptiveBackground: { background: CYAN_BACKGROUND, markScale: 0 },
  adaptiveForeground: { markScale: ADAPTIVE_MARK_SCALE },
  adaptiveMonochrome: { markScale: ADAPTIVE_MARK_SCALE, markCss: STENCIL_CSS },
  notification: { markScale: 1.24, markCss: STENCIL_CSS },
} satisfies Record<string, IconStyle>;
