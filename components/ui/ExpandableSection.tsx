import { useState, type ReactElement, type ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { sizes, spacing } from '@/constants/theme';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { layout } from './layout';

interface ExpandableSectionProps {
  title: string;
  caption?: string;
  children: ReactNode;
}

/** In a recycled list cell, give it a `key`, so that the next item does not inherit its state. */
export function ExpandableSection({
  title,
  caption,
  children,
}: ExpandableSectionProps): ReactElement {
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <View>
      <Pressable
        role="button"
        aria-label={title}
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        style={({ pressed }) => [layout.row, styles.header, pressed && layout.pressed]}
      >
        <View style={layout.fill}>
          <AppText variant="rowTitle">{title}</AppText>
          {caption !== undefined && (
            <AppText variant="caption" color="textMutedOnSurface">
              {caption}
            </AppText>
          )}
        </View>
        <Icon name={isExpanded ? 'expand-less' : 'expand-more'} />
      </Pressable>
      {isExpanded && <View style={styles.content}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: sizes.touchTarget, paddingVertical: spacing.xs },
  content: { gap: spacing.md, paddingBottom: spacing.md },
});
