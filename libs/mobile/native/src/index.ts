export { createPhoneAdapters } from './createPhoneAdapters';
