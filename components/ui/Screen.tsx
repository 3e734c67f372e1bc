import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, sizes, spacing } from '@/constants/theme';
import type { Warband } from '@/logic/ruleset/schema';
import { countCodePoints } from '@/logic/text/codePoints';

import { AppText } from './AppText';
import { BottomInsetContext } from './BottomInsetContext';
import { HeaderIllustration } from './HeaderIllustration';
import { IconButton } from './IconButton';
import { layout } from './layout';
import { useIsCompact } from './useIsCompact';

/** Below the status bar. The dark ground starts at the bottom of the header. */
const ILLUSTRATION_HEIGHT = 82;
/** A longer title is set smaller, on up to three lines. */
const MAX_LARGE_TITLE_LENGTH = { compact: 15, regular: 19 };

interface ScreenProps {
  title: string;
  /** Tints the illustration. */
  warband?: Warband | null;
  onBack?: () => void;
  /** A control at the end of the header. */
  headerAction?: ReactNode;
  /** The main actions, in a row above the home indicator. */
  footer?: ReactNode;
  /** Lifts the footer above the keyboard. */
  hasForm?: boolean;
  children: ReactNode;
}

export function Screen({
  title,
  warband = null,
  onBack,
  headerAction,
  footer,
  hasForm = false,
  children,
}: ScreenProps): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const maxLargeTitleLength = MAX_LARGE_TITLE_LENGTH[useIsCompact() ? 'compact' : 'regular'];
  return (
    <View style={[styles.screen, { paddingTop: insets.top }]}>
      <HeaderIllustration
        warband={warband}
        height={insets.top + ILLUSTRATION_HEIGHT}
        variant="dimmed"
      />
      <View style={[layout.column, layout.tightRow, styles.header]}>
        <View style={styles.headerSide}>
          {onBack && <IconButton icon="arrow-back" label={t('common.back')} onPress={onBack} />}
        </View>
        <AppText
          role="heading"
          variant={countCodePoints(title) > maxLargeTitleLength ? 'rowTitle' : 'screenTitle'}
          color="textOnBackground"
          numberOfLines={3}
          maxFontSizeMultiplier={1.4}
          centered
          shadowed
          style={layout.fill}
        >
          {title}
        </AppText>
        <View style={styles.headerSide}>{headerAction}</View>
      </View>
      <View style={layout.fill}>
        <BottomInsetContext value={footer ? 0 : insets.bottom}>{children}</BottomInsetContext>
      </View>
      {footer ? (
        <KeyboardStickyView enabled={hasForm} offset={{ opened: insets.bottom }}>
          <View style={[styles.footer, { paddingBottom: insets.bottom + spacing.md }]}>
            <View style={[layout.column, layout.row]}>{footer}</View>
          </View>
        </KeyboardStickyView>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, overflow: 'hidden', backgroundColor: colors.background },
  header: { paddingVertical: spacing.sm },
  headerSide: { minWidth: sizes.touchTarget, minHeight: sizes.touchTarget },
  footer: {
    paddingTop: spacing.md + 2,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
    backgroundColor: colors.footerBackground,
  },
});
