import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { colors } from '@/constants/theme';

/** Marks the warleader. */
export function Crown(): ReactElement {
  const { t } = useTranslation();
  return (
    <View accessible role="img" aria-label={t('common.warleader')}>
      <Svg width={22} height={18} viewBox="0 0 22 18">
        <Path
          d="M3.5 16 1.5 4.5 7 8.5 11 2l4 6.5 5.5-4L18.5 16Z"
          fill={colors.accent}
          stroke={colors.surfaceShadow}
          strokeWidth={1.6}
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  );
}
