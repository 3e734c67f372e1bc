import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { use, type ReactElement, type Ref } from 'react';
import { StyleSheet, View } from 'react-native';

import { sizes, spacing } from '@/constants/theme';

import { BottomInsetContext } from './BottomInsetContext';
import { layout } from './layout';
import { useIsFirstRender } from './useIsFirstRender';

/** With position maintenance on, a row inserted at the top can land above the viewport. */
const POSITION_MAINTENANCE = { disabled: true };

/** FlashList's default on a phone. It keeps its previous value when the prop becomes undefined. */
const DRAW_DISTANCE = 250;

type ScreenListProps<Item> = FlashListProps<Item> & { ref?: Ref<FlashListRef<Item>> };

/** A FlashList whose rows are in the screen's content column, with a gap between them. */
export function ScreenList<Item>({
  renderItem,
  ...listProps
}: ScreenListProps<Item>): ReactElement {
  const isFirstRender = useIsFirstRender();
  const paddingBottom = use(BottomInsetContext) + sizes.snackbarClearance;
  return (
    <FlashList
      // Rows outside the viewport are mounted after the first paint.
      drawDistance={isFirstRender ? 0 : DRAW_DISTANCE}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      maintainVisibleContentPosition={POSITION_MAINTENANCE}
      contentContainerStyle={{ paddingBottom }}
      {...listProps}
      renderItem={(info) => <View style={[layout.column, styles.row]}>{renderItem?.(info)}</View>}
    />
  );
}

const styles = StyleSheet.create({
  row: { paddingTop: spacing.xs, paddingBottom: spacing.sm + 2 },
});
