import type { SampleItem } from './sampleItem';

const WINTER_BOX: SampleItem[] = [
  { name: 'Winter gloves', imageName: 'gloves', tagNames: ['winter'] },
  { name: 'Wool socks', imageName: 'socks', tagNames: ['winter'] },
  { name: 'Red scarf', imageName: 'scarf', tagNames: ['winter'], note: 'Hand wash only.' },
];

const TOP_SHELF: SampleItem[] = [
  {
    name: 'School backpack',
    imageName: 'backpack',
    tagNames: ['kids', 'travel'],
    note: 'Spare zipper pull is in the front pocket.',
    daysSinceSeen: 21,
  },
  { name: 'Teddy bear', imageName: 'teddyBear', tagNames: ['kids'], daysSinceSeen: 75 },
  { name: 'Baseball cap', imageName: 'cap' },
];

const HALL_CLOSET: SampleItem[] = [
  { name: 'Trench coat', imageName: 'coat' },
  { name: 'Umbrella', imageName: 'umbrella' },
  { name: 'Hiking boots', imageName: 'boot', tagNames: ['camping'], note: 'Size 42.' },
  { name: 'Winter box', imageName: 'box', children: WINTER_BOX },
  { name: 'Top shelf', imageName: 'basket', children: TOP_SHELF },
  { name: 'Sunscreen', imageName: 'lotion', daysUntilExpiry: -34, daysSinceSeen: 210 },
  { name: 'Sneakers', imageName: 'sneaker' },
];

const BLUE_BIN: SampleItem[] = [
  { name: 'Ice skates', imageName: 'skate', tagNames: ['winter'], daysSinceSeen: 320 },
  { name: 'Tent', imageName: 'tent', tagNames: ['camping'], note: 'Two pegs are missing.' },
  { name: 'Flashlight', imageName: 'flashlight', tagNames: ['camping'] },
];

const GARAGE_SHELF: SampleItem[] = [
  { name: 'Blue bin', imageName: 'bucket', children: BLUE_BIN },
  { name: 'Window cleaner', imageName: 'lotion', daysUntilExpiry: 5 },
  { name: 'Spare bulbs', imageName: 'bulb', note: 'E27, warm white. Three left.' },
  { name: 'Canned tomatoes', imageName: 'cannedFood', daysUntilExpiry: -62, daysSinceSeen: 180 },
];

const GARAGE: SampleItem[] = [
  { name: 'Hammer', imageName: 'hammer', tagNames: ['tools'] },
  { name: 'Screwdriver', imageName: 'screwdriver', tagNames: ['tools'] },
  { name: 'Wrench', imageName: 'wrench', tagNames: ['tools'], note: '13 mm, fits the bike.' },
  { name: 'Shelf 2', imageName: 'tray', children: GARAGE_SHELF },
  {
    name: 'Fire extinguisher',
    imageName: 'extinguisher',
    daysUntilExpiry: 24,
    reminderLeadDays: 30,
  },
];

const CABLE_DRAWER: SampleItem[] = [
  { name: 'USB-C charger', imageName: 'plug', tagNames: ['cables'], note: '65 W, for the laptop.' },
  { name: 'Extension cord', imageName: 'plug', tagNames: ['cables'] },
  { name: 'Old mouse', imageName: 'mouse', tagNames: ['electronics'], daysSinceSeen: 260 },
];

const DOCUMENTS: SampleItem[] = [
  { name: 'Passport', imageName: 'passport', tagNames: ['travel'], daysUntilExpiry: 412 },
  { name: 'Spare key', imageName: 'key', note: 'Opens the cellar door.' },
];

const DESK: SampleItem[] = [
  { name: 'Headphones', imageName: 'headphones', tagNames: ['electronics'] },
  { name: 'AA batteries', imageName: 'battery', daysUntilExpiry: -12, daysSinceSeen: 135 },
  { name: 'Scissors', imageName: 'scissors', tagNames: ['tools'] },
  { name: 'Cable drawer', imageName: 'tray', children: CABLE_DRAWER },
  { name: 'Documents', imageName: 'folder', children: DOCUMENTS },
  { name: 'Game controller', imageName: 'controller', tagNames: ['electronics', 'kids'] },
];

const MEDICINE: SampleItem[] = [
  { name: 'Bandages', imageName: 'bandage', tagNames: ['first aid'], daysUntilExpiry: 140 },
  { name: 'Eye drops', imageName: 'drops', daysUntilExpiry: -3, daysSinceSeen: 96 },
  { name: 'Thermometer', imageName: 'thermometer', tagNames: ['first aid'] },
  { name: 'Ibuprofen', imageName: 'pill', note: '200 mg tablets.', daysUntilExpiry: 2 },
  { name: 'Allergy tablets', imageName: 'pill', daysUntilExpiry: 45 },
];

const MOVING_BOX: SampleItem[] = [
  { name: 'Wine glasses', imageName: 'wineGlass', tagNames: ['fragile'], note: 'Set of six.' },
  { name: 'Teapot', imageName: 'teapot', tagNames: ['fragile'], daysSinceSeen: 150 },
  { name: 'Cookbooks', imageName: 'books' },
  { name: 'Candles', imageName: 'candle' },
  { name: 'Honey', imageName: 'honey', daysUntilExpiry: 230 },
];

const SUITCASE: SampleItem[] = [
  { name: 'Camera', imageName: 'camera', tagNames: ['electronics', 'travel'] },
  { name: 'Sunglasses', imageName: 'sunglasses', tagNames: ['travel'] },
  { name: 'Travel adapter', imageName: 'plug', tagNames: ['cables', 'travel'] },
];

export const HOUSEHOLD: SampleItem[] = [
  { name: 'Hall closet', imageName: 'door', children: HALL_CLOSET },
  { name: 'Garage', imageName: 'toolbox', children: GARAGE },
  { name: 'Desk', imageName: 'cabinet', children: DESK },
  { name: 'Medicine', imageName: 'pill', children: MEDICINE },
  { name: 'Box 1', imageName: 'box', note: 'Still packed from the move.', children: MOVING_BOX },
  { name: 'Suitcase', imageName: 'suitcase', children: SUITCASE },
  { name: 'Laundry basket', imageName: 'basket', children: [] },
];

/** The moves that brought items to their containers in `HOUSEHOLD`, oldest first. */
export const HOUSEHOLD_MOVES = [
  { itemNames: ['Tent', 'Flashlight'], sourceName: 'Suitcase', daysSinceMove: 9 },
  { itemNames: ['Passport'], sourceName: 'Suitcase', daysSinceMove: 3 },
  { itemNames: WINTER_BOX.map(({ name }) => name), sourceName: 'Top shelf', daysSinceMove: 1 },
];
