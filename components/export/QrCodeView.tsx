import type { ReactElement } from 'react';
import { PixelRatio, StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { paperColors } from '@/constants/paperColors';
import { spacing } from '@/constants/theme';
import type { QrCode } from '@/logic/export/types';

interface QrCodeViewProps {
  qrCode: QrCode;
  label: string;
  maxSize: number;
}

/** Draws the code as large as `maxSize` allows, with a whole number of device pixels per module. */
export function QrCodeView({ qrCode, label, maxSize }: QrCodeViewProps): ReactElement {
  const pixelRatio = PixelRatio.get();
  const pixelsPerModule = Math.max(1, Math.floor((maxSize * pixelRatio) / qrCode.size));
  const size = (qrCode.size * pixelsPerModule) / pixelRatio;
  return (
    <View accessible role="img" aria-label={label} style={styles.code}>
      <Svg width={size} height={size} viewBox={`0 0 ${qrCode.size} ${qrCode.size}`}>
        <Path d={qrCode.path} fill={paperColors.ink} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  code: { alignSelf: 'center', borderRadius: spacing.sm, backgroundColor: paperColors.paper },
});
