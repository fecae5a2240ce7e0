export { createTestPhoto } from '../imaging';
export { createMemoryDatabase } from '../memoryDatabase';
export { createTestServices, relaunchServices, type TestServices } from './createTestServices';
export { createFakeExpiryDateInput } from './fakeExpiryDateInput';
export { grantPremium } from '../grantPremium';
export { insertItem, insertItemWithImages } from './insertItem';
