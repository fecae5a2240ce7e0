import { MAX_NOTE_LENGTH } from '@snipstow/domain';
import type { SampleItem } from './sampleItem';

const LONG_NAME =
  'Grandmother’s hand-painted porcelain teapot with the chipped lid and golden trim';

const LONG_NOTE = 'Loosen the strings before storing it, and keep it away from the radiator. '
  .repeat(7)
  .slice(0, MAX_NOTE_LENGTH);

const TAG_NAMES = [
  'analog',
  'birthday',
  'borrowed',
  'collectible',
  'electronics',
  'family',
  'fragile',
  'gift',
  'heirloom',
  'hobby',
  'insured',
  'outdoors',
  'photography',
  'repair',
  'sell',
  'summer',
  'travel',
  'vintage',
  'warranty',
  'ask the family before selling!',
];

const ANCESTOR_NAMES = [
  'Country house',
  'Upstairs',
  'Guest bedroom',
  'Wardrobe',
  'Left side',
  'Bottom drawer',
  'Shoe box',
  'Biscuit tin',
  'Velvet pouch',
  'Envelope',
  'Matchbox',
];

/** Items at each limit of the data model, and in each unusual state. */
export const EDGE_CASES: SampleItem[] = [
  {
    name: LONG_NAME,
    imageName: 'teapot',
    daysUntilExpiry: 3,
    children: [{ name: 'Tea light', imageName: 'candle' }],
  },
  ANCESTOR_NAMES.reduceRight<SampleItem>(
    (child, name) => ({ name, imageName: 'box', children: [child] }),
    { name: 'Tiny key', imageName: 'key' },
  ),
  { name: 'Film camera', imageName: 'camera', tagNames: TAG_NAMES },
  { name: 'Guitar', imageName: 'guitar', note: LONG_NOTE },
  { name: 'Lost photo', imageName: 'plant', hasMissingFiles: true },
  { name: '', imageName: 'mug', daysSinceSeen: 200, children: [] },
  { name: 'Cellar', imageName: null, children: [] },
  { name: 'Stray sock', imageName: 'socks', parentId: 'deleted-on-another-device' },
  { name: 'Broken umbrella', imageName: 'umbrella', status: 'discarded' },
  { name: 'Worn sneakers', imageName: 'sneaker', status: 'discarded' },
];
