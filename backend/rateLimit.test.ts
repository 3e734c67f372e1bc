import { getClientAddress } from './rateLimit';

it('ignores X-Forwarded-For without a trusted proxy', () => {
  expect(getClientAddress('192.0.2.1', '198.51.100.7', 0)).toBe('192.0.2.1');
});

it('takes the address that the trusted proxy appended', () => {
  expect(getClientAddress('192.0.2.1', '203.0.113.9, 198.51.100.7', 1)).toBe('198.51.100.7');
});

it('skips the address of a second trusted proxy', () => {
  expect(getClientAddress('192.0.2.1', '203.0.113.9, 198.51.100.7', 2)).toBe('203.0.113.9');
});

it('falls back to the socket address when the header is missing', () => {
  expect(getClientAddress('192.0.2.1', undefined, 1)).toBe('192.0.2.1');
});
