import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import { shareSheet } from './shareSheet';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const file = { uri: 'file:///cache/Raiders.png', mimeType: 'image/png' };

it('shares text as a message', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValueOnce({ action: 'sharedAction' });

  await shareSheet.shareText('Raiders');

  expect(share).toHaveBeenCalledWith({ message: 'Raiders' });
});

it('resolves when the player dismisses the sheet', async () => {
  jest.spyOn(Share, 'share').mockResolvedValueOnce({ action: 'dismissedAction' });

  await expect(shareSheet.shareText('Raiders')).resolves.toBeUndefined();
});

it('shares a file with its MIME type and an anchor above the bottom of the window', async () => {
  await shareSheet.shareFile(file);

  expect(shareAsync).toHaveBeenCalledWith('file:///cache/Raiders.png', {
    mimeType: 'image/png',
    anchor: { x: 375, y: 1244, width: 0, height: 0 },
  });
});

it('rejects when the sheet cannot open', async () => {
  jest.mocked(shareAsync).mockRejectedValueOnce(new Error('Another share request is in progress'));

  await expect(shareSheet.shareFile(file)).rejects.toThrow('Another share request');
});
