/** The Fluent Emoji that stands for each sample object. */
export const SAMPLE_IMAGE_EMOJIS = {
  backpack: '🎒',
  bandage: '🩹',
  basket: '🧺',
  battery: '🔋',
  books: '📚',
  boot: '🥾',
  box: '📦',
  bucket: '🪣',
  bulb: '💡',
  cabinet: '🗄️',
  camera: '📷',
  candle: '🕯️',
  cannedFood: '🥫',
  cap: '🧢',
  coat: '🧥',
  controller: '🎮',
  door: '🚪',
  drops: '💧',
  extinguisher: '🧯',
  flashlight: '🔦',
  folder: '🗂️',
  gloves: '🧤',
  guitar: '🎸',
  hammer: '🔨',
  headphones: '🎧',
  honey: '🍯',
  key: '🔑',
  lotion: '🧴',
  mouse: '🖱️',
  mug: '☕',
  passport: '📘',
  pill: '💊',
  plant: '🪴',
  plug: '🔌',
  scarf: '🧣',
  scissors: '✂️',
  screwdriver: '🪛',
  skate: '⛸️',
  sneaker: '👟',
  socks: '🧦',
  suitcase: '🧳',
  sunglasses: '🕶️',
  teapot: '🫖',
  teddyBear: '🧸',
  tent: '⛺',
  thermometer: '🌡️',
  toolbox: '🧰',
  tray: '🗃️',
  umbrella: '☂️',
  wineGlass: '🍷',
  wrench: '🔧',
} as const;

export type SampleImageName = keyof typeof SAMPLE_IMAGE_EMOJIS;

/** The photos of the preview's camera, in the order that it takes them. */
export const CAMERA_PHOTO_NAMES = ['mug', 'plant', 'guitar', 'fourObjects', 'noSubject'] as const;

export type PhotoName = SampleImageName | (typeof CAMERA_PHOTO_NAMES)[number];

/** A photo, or the thumbnail that `renderThumbnail` made of its subject. */
export type SampleImageFileName = `${PhotoName}.jpg` | `${SampleImageName}.png`;
