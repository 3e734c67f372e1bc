import type { ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { layout } from '@/components/ui/layout';
import { CREST, CREST_ICON_TRANSFORM } from '@/constants/crest';
import { paperColors } from '@/constants/paperColors';
import { spacing } from '@/constants/theme';
import type { ExportDocument } from '@/logic/export/types';

import { pageStyles } from './pageStyles';

export function PageHeader({ document }: { document: ExportDocument }): ReactElement {
  const { ink, paper } = paperColors;
  return (
    <View style={[pageStyles.page, styles.pageTop]}>
      {document.invalidLabel !== null && (
        <Text style={[pageStyles.heading, styles.invalidLabel]}>{document.invalidLabel}</Text>
      )}
      <View style={[layout.row, styles.header]}>
        <Svg aria-hidden width={35} height={42} viewBox={`0 0 ${CREST.width} ${CREST.height}`}>
          <Path d={CREST.outerPath} fill="none" stroke={ink} strokeWidth={CREST.outlineWidth} />
          <Path d={CREST.fieldPath} fill={document.warbandColor} />
          <Path d={document.crestIconPath} fill={paper} transform={CREST_ICON_TRANSFORM} />
        </Svg>
        <View style={layout.fill}>
          <Text style={pageStyles.title}>{document.title}</Text>
          <View style={layout.row}>
            <Text style={[pageStyles.text, layout.fill]}>{document.warbandName}</Text>
            <Text style={pageStyles.heading}>{document.points}</Text>
          </View>
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  pageTop: {
    gap: spacing.md,
    paddingTop: spacing.lg,
    borderTopLeftRadius: spacing.xs,
    borderTopRightRadius: spacing.xs,
  },
  invalidLabel: {
    padding: spacing.xs,
    borderWidth: 2,
    borderColor: paperColors.ink,
    textAlign: 'center',
  },
  header: { paddingBottom: spacing.md, borderBottomWidth: 3, borderColor: paperColors.ink },
});
