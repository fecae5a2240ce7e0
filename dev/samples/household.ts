import type { SampleItem } from './sampleItem';

const WINTER_BOX: SampleItem[] = [
  { name: 'Winter gloves', picture: 'gloves', tagNames: ['winter'] },
  { name: 'Wool socks', picture: 'socks', tagNames: ['winter'] },
  { name: 'Red scarf', picture: 'scarf', tagNames: ['winter'], note: 'Hand wash only.' },
];

const TOP_SHELF: SampleItem[] = [
  {
    name: 'School backpack',
    picture: 'backpack',
    tagNames: ['kids', 'travel'],
    note: 'Spare zipper pull is in the front pocket.',
    daysSinceSeen: 21,
  },
  { name: 'Teddy bear', picture: 'teddyBear', tagNames: ['kids'], daysSinceSeen: 75 },
  { name: 'Baseball cap', picture: 'cap' },
];

const HALL_CLOSET: SampleItem[] = [
  { name: 'Trench coat', picture: 'coat' },
  { name: 'Umbrella', picture: 'umbrella' },
  { name: 'Hiking boots', picture: 'boot', tagNames: ['camping'], note: 'Size 42.' },
  { name: 'Winter box', picture: 'box', children: WINTER_BOX },
  { name: 'Top shelf', picture: 'basket', children: TOP_SHELF },
  { name: 'Sunscreen', picture: 'lotion', daysUntilExpiry: -34, daysSinceSeen: 210 },
  { name: 'Sneakers', picture: 'sneaker' },
];

const BLUE_BIN: SampleItem[] = [
  { name: 'Ice skates', picture: 'skate', tagNames: ['winter'], daysSinceSeen: 320 },
  { name: 'Tent', picture: 'tent', tagNames: ['camping'], note: 'Two pegs are missing.' },
  { name: 'Flashlight', picture: 'flashlight', tagNames: ['camping'] },
];

const GARAGE_SHELF: SampleItem[] = [
  { name: 'Blue bin', picture: 'bucket', children: BLUE_BIN },
  { name: 'Window cleaner', picture: 'lotion', daysUntilExpiry: 5 },
  { name: 'Spare bulbs', picture: 'bulb', note: 'E27, warm white. Three left.' },
  { name: 'Canned tomatoes', picture: 'cannedFood', daysUntilExpiry: -62, daysSinceSeen: 180 },
];

const GARAGE: SampleItem[] = [
  { name: 'Hammer', picture: 'hammer', tagNames: ['tools'] },
  { name: 'Screwdriver', picture: 'screwdriver', tagNames: ['tools'] },
  { name: 'Wrench', picture: 'wrench', tagNames: ['tools'], note: '13 mm, fits the bike.' },
  { name: 'Shelf 2', picture: 'tray', children: GARAGE_SHELF },
  { name: 'Fire extinguisher', picture: 'extinguisher', daysUntilExpiry: 24, reminderLeadDays: 30 },
];

const CABLE_DRAWER: SampleItem[] = [
  { name: 'USB-C charger', picture: 'plug', tagNames: ['cables'], note: '65 W, for the laptop.' },
  { name: 'Extension cord', picture: 'plug', tagNames: ['cables'] },
  { name: 'Old mouse', picture: 'mouse', tagNames: ['electronics'], daysSinceSeen: 260 },
];

const DOCUMENTS: SampleItem[] = [
  { name: 'Passport', picture: 'passport', tagNames: ['travel'], daysUntilExpiry: 412 },
  { name: 'Spare key', picture: 'key', note: 'Opens the cellar door.' },
];

const DESK: SampleItem[] = [
  { name: 'Headphones', picture: 'headphones', tagNames: ['electronics'] },
  { name: 'AA batteries', picture: 'battery', daysUntilExpiry: -12, daysSinceSeen: 135 },
  { name: 'Scissors', picture: 'scissors', tagNames: ['tools'] },
  { name: 'Cable drawer', picture: 'tray', children: CABLE_DRAWER },
  { name: 'Documents', picture: 'folder', children: DOCUMENTS },
  { name: 'Game controller', picture: 'controller', tagNames: ['electronics', 'kids'] },
];

const MEDICINE: SampleItem[] = [
  { name: 'Bandages', picture: 'bandage', tagNames: ['first aid'], daysUntilExpiry: 140 },
  { name: 'Eye drops', picture: 'drops', daysUntilExpiry: -3, daysSinceSeen: 96 },
  { name: 'Thermometer', picture: 'thermometer', tagNames: ['first aid'] },
  { name: 'Ibuprofen', picture: 'pill', note: '200 mg tablets.', daysUntilExpiry: 2 },
  { name: 'Allergy tablets', picture: 'pill', daysUntilExpiry: 45 },
];

const MOVING_BOX: SampleItem[] = [
  { name: 'Wine glasses', picture: 'wineGlass', tagNames: ['fragile'], note: 'Set of six.' },
  { name: 'Teapot', picture: 'teapot', tagNames: ['fragile'], daysSinceSeen: 150 },
  { name: 'Cookbooks', picture: 'books' },
  { name: 'Candles', picture: 'candle' },
  { name: 'Honey', picture: 'honey', daysUntilExpiry: 230 },
];

const SUITCASE: SampleItem[] = [
  { name: 'Camera', picture: 'camera', tagNames: ['electronics', 'travel'] },
  { name: 'Sunglasses', picture: 'sunglasses', tagNames: ['travel'] },
  { name: 'Travel adapter', picture: 'plug', tagNames: ['cables', 'travel'] },
];

export const HOUSEHOLD: SampleItem[] = [
  { name: 'Hall closet', picture: 'door', children: HALL_CLOSET },
  { name: 'Garage', picture: 'toolbox', children: GARAGE },
  { name: 'Desk', picture: 'cabinet', children: DESK },
  { name: 'Medicine', picture: 'pill', children: MEDICINE },
  { name: 'Box 1', picture: 'box', note: 'Still packed from the move.', children: MOVING_BOX },
  { name: 'Suitcase', picture: 'suitcase', children: SUITCASE },
  { name: 'Laundry basket', picture: 'basket', children: [] },
];

/** The moves that brought items to their containers in `HOUSEHOLD`, oldest first. */
export const HOUSEHOLD_MOVES = [
  { itemNames: ['Tent', 'Flashlight'], sourceName: 'Suitcase', daysSinceMove: 9 },
  { itemNames: ['Passport'], sourceName: 'Suitcase', daysSinceMove: 3 },
  { itemNames: WINTER_BOX.map(({ name }) => name), sourceName: 'Top shelf', daysSinceMove: 1 },
];
