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
    picture: 'teapot',
    daysUntilExpiry: 3,
    children: [{ name: 'Tea light', picture: 'candle' }],
  },
  ANCESTOR_NAMES.reduceRight<SampleItem>(
    (child, name) => ({ name, picture: 'box', children: [child] }),
    { name: 'Tiny key', picture: 'key' },
  ),
  { name: 'Film camera', picture: 'camera', tagNames: TAG_NAMES },
  { name: 'Guitar', picture: 'guitar', note: LONG_NOTE },
  { name: 'Lost photo', picture: 'plant', hasMissingFiles: true },
  { name: '', picture: 'mug', daysSinceSeen: 200, children: [] },
  { name: 'Cellar', picture: null, children: [] },
  { name: 'Stray sock', picture: 'socks', parentId: 'deleted-on-another-device' },
  { name: 'Broken umbrella', picture: 'umbrella', status: 'discarded' },
  { name: 'Worn sneakers', picture: 'sneaker', status: 'discarded' },
];
