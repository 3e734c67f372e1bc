import { lowerCaseFirstLetter, upperCaseFirstLetter } from './letterCase';

it.each([
  ['Épée de Karl', 'épée de Karl'],
  ['AP bolt', 'AP bolt'],
  ['', ''],
])('lower-cases %j to %j', (text, expected) => {
  expect(lowerCaseFirstLetter(text)).toBe(expected);
});

it.each([
  ['épée longue', 'Épée longue'],
  ['2 heroes', '2 heroes'],
])('upper-cases %j to %j', (text, expected) => {
  expect(upperCaseFirstLetter(text)).toBe(expected);
});
