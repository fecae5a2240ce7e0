import { deduplicateTagNames, getTagColor, getTagId } from './tag';

it.each([
  ['Été', 'été'],
  ['e\u0301te\u0301', 'été'],
  ['ＵＳＢ', 'usb'],
])('gives %s and %s the same id', (firstName, secondName) => {
  expect(getTagId(firstName)).toBe(getTagId(secondName));
});

it('distinguishes names that differ in accents', () => {
  expect(getTagId('ete')).not.toBe(getTagId('été'));
});

it('gives all spellings of a tag the same color', () => {
  expect(getTagColor('CABLES')).toBe(getTagColor('cables'));
});

it('keeps the first spelling of a repeated tag', () => {
  expect(deduplicateTagNames(['Été', 'kids', 'été'])).toEqual(['Été', 'kids']);
});
