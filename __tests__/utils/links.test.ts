import { splitLinks } from '../../src/utils/links';

it.each([
  ['See https://example.org/a?b=1.', ['https://example.org/a?b=1']],
  ['(http://example.org/a)', ['http://example.org/a']],
  ['https://example.org/Rent_(law), too', ['https://example.org/Rent_(law)']],
  ['Https://example.org\nhttps://example.com', ['Https://example.org', 'https://example.com']],
  ['tel:311 file:///etc stoopside://posts https://', []],
])('finds the links in %j', (text, expectedLinks) => {
  const links = splitLinks(text).filter(segment => segment.isLink);

  expect(links.map(link => link.text)).toEqual(expectedLinks);
});

it('keeps the text around a link', () => {
  const texts = splitLinks('See (https://example.org).').map(segment => segment.text);

  expect(texts).toEqual(['See (', 'https://example.org', ').']);
});
