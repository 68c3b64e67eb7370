import { findContactLinks } from './contact';

test.each([
  ['(555) 010-0142', ['tel:5550100142']],
  ['+44 (0)20 7946 0018', ['tel:+442079460018']],
  ['Ask for Ana, 555.010.0142', ['tel:5550100142']],
  ['ana+party@example.com', ['mailto:ana%2Bparty@example.com']],
  ['ana1234567@example.com', ['mailto:ana1234567@example.com']],
  ['555-0142 / ana@example.com', ['tel:5550142', 'mailto:ana@example.com']],
  ['555 010 0142, 555 010 0143', ['tel:5550100142', 'tel:5550100143']],
  ['@ana on Instagram', []],
])('%s links to %j', (contact, expectedUrls) => {
  expect(findContactLinks(contact).map(link => link.url)).toEqual(expectedUrls);
});
