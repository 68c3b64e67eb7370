import { addTags } from './tags';

test('addTags splits at commas and drops blanks', () => {
  expect(addTags(['gold'], ' boho, , wedding ')).toEqual([
    'gold',
    'boho',
    'wedding',
  ]);
});

test('addTags keeps the first spelling of a duplicate', () => {
  expect(addTags(['Café'], 'cafe, Boho, boho')).toEqual(['Café', 'Boho']);
});
