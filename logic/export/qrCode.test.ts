import { encodeQrCode } from './qrCode';

it('starts the first finder pattern after a quiet zone of four modules', () => {
  expect(encodeQrCode('a')?.path).toMatch(/^M4 4H11v1H4z/);
});

it('encodes 1,732 characters as 137 modules plus the quiet zone', () => {
  expect(encodeQrCode('a'.repeat(1732))?.size).toBe(145);
});

it('refuses 1,733 characters', () => {
  expect(encodeQrCode('a'.repeat(1733))).toBeNull();
});
