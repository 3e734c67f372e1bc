import { useWindowDimensions } from 'react-native';

import { sizes } from '@/constants/theme';

/** True on a narrow phone, and on a wider one whose text is enlarged by the same proportion. */
export function useIsCompact(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < sizes.compactWidth;
}
