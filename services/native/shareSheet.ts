import { shareAsync } from 'expo-sharing';
import { Dimensions, Share } from 'react-native';

import type { ShareSheet } from '../types';

/** The distance from the bottom of the window to the footer button that opens the sheet. */
const ANCHOR_BOTTOM_OFFSET = 90;

export const shareSheet: ShareSheet = {
  // expo-sharing accepts only files.
  async shareText(message) {
    await Share.share({ message });
  },
  async shareFile({ uri, mimeType }) {
    const { width, height } = Dimensions.get('window');
    // Only the iPad's popover uses the anchor.
    const anchor = { x: width / 2, y: height - ANCHOR_BOTTOM_OFFSET, width: 0, height: 0 };
    await shareAsync(uri, { mimeType, anchor });
  },
};
