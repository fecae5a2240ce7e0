import { findMatchedTagName, listIndexedWords } from './searchText';

it.each([
  ['HDMI/USB-C adapter', 'usbc'],
  ['Kid´s bike', 'kids'],
  ['コピーA4', 'a4'],
])('indexes %s under %s', (text, expectedWord) => {
  expect(listIndexedWords(text)).toContain(expectedWord);
});

it.each([
  ['Ice skates', 'winter'],
  ['Winter gloves', undefined],
])('explains the match of "win" on %s with the tag %s', (name, expectedTagName) => {
  expect(findMatchedTagName({ name, tagNames: ['kids', 'winter'] }, 'win')).toBe(expectedTagName);
});
