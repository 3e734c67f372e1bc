import { useState, type ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { sizes, spacing } from '@/constants/theme';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { layout } from './layout';

/** A rule's name that expands to its text. */
export function ExpandableRow({ title, text }: { title: string; text: string }): ReactElement {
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
        <AppText variant="bodyBold" style={layout.fill}>
          {title}
        </AppText>
        <Icon name={isExpanded ? 'expand-less' : 'expand-more'} />
      </Pressable>
      {isExpanded && <AppText style={styles.text}>{text}</AppText>}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: sizes.touchTarget },
  text: { paddingBottom: spacing.md },
});
