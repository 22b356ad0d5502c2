import fc from 'fast-check';
import { expect, test } from 'vitest';

import { parseLink } from './link';

test.each([
  ['example.com', 'https://example.com/'],
  ['  Example.com/Menu?table=4#tea\n', 'https://example.com/Menu?table=4#tea'],
  ['example.com:8080/a', 'https://example.com:8080/a'],
  ['HTTP://example.com', 'http://example.com/'],
  ['example.com/@anna', 'https://example.com/@anna'],
  ['http://lights:8123', 'http://lights:8123/'],
  ['192.0.2.7/on', 'https://192.0.2.7/on'],
  ['smörgås.example', 'https://xn--smrgs-pra0j.example/'],
])('%j is accepted as people type it', (typed, link) => {
  expect(parseLink(typed)).toBe(link);
});

test.each([
  'javascript:alert(1)',
  'java\nscript:alert(1)',
  'data:text/html,hello',
  'file:///notes.txt',
  'tel:112',
  'ftp://example.com',
  'anna@example.com',
  'https://bank.example@example.com',
  'hello',
  '3.5',
  'my site.com',
  'https://',
  `example.com/${'a'.repeat(2000)}`,
])('refusal %#', (typed) => {
  expect(parseLink(typed)).toBeNull();
});

test('whatever is typed, the result is http, https or nothing, and parses to itself', () => {
  fc.assert(
    fc.property(fc.oneof(fc.string(), fc.webUrl(), fc.domain()), (typed) => {
      const link = parseLink(typed);
      if (link === null) return;
      expect(link).toMatch(/^https?:\/\//);
      expect(parseLink(link)).toBe(link);
    }),
  );
});
