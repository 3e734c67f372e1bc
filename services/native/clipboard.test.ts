import { getStringAsync, setStringAsync } from 'expo-clipboard';

import { clipboard } from './clipboard';

jest.mock('expo-clipboard', () => ({ getStringAsync: jest.fn(), setStringAsync: jest.fn() }));

it('reads the clipboard', async () => {
  jest.mocked(getStringAsync).mockResolvedValueOnce('Raiders');

  expect(await clipboard.getText()).toBe('Raiders');
});

it('writes the clipboard', async () => {
  jest.mocked(setStringAsync).mockResolvedValueOnce(true);

  await clipboard.setText('Raiders');

  expect(setStringAsync).toHaveBeenCalledWith('Raiders');
});

it('rejects when the write is refused', async () => {
  jest.mocked(setStringAsync).mockResolvedValueOnce(false);

  await expect(clipboard.setText('Raiders')).rejects.toThrow('did not write');
});
