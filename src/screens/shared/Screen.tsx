import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useNavigation } from '@react-navigation/native';
import { useContext, type ReactNode } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { FormScrollView, Header } from '../../components/ui';
import { useIsKeyboardVisible } from '../../hooks/useIsKeyboardVisible';
import { createStyles, spacing } from '../../theme';
import { ConnectionPill } from './ConnectionPill';

interface ScreenProps {
  title: string;
  /** Before the connection pill: a `HeaderPill` or a header `IconButton`. */
  headerAccessory?: ReactNode;
  /** Replaces going back. `null` hides the back button. */
  onBack?: (() => void) | null;
  /** Pinned to the bottom, above the keyboard: the screen's main action. */
  footer?: ReactNode;
  /** For content with its own list, which then handles padding and scrolling. */
  isScrollable?: boolean;
  children: ReactNode;
}

/** The frame of every signed-in screen: header, safe areas, keyboard avoidance and scrolling. */
export function Screen({
  title,
  headerAccessory,
  onBack,
  footer,
  isScrollable = true,
  children,
}: ScreenProps): ReactNode {
  const styles = useStyles();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const isTab = useContext(BottomTabBarHeightContext) !== undefined;
  const isKeyboardVisible = useIsKeyboardVisible();
  const bottomInset = isTab || isKeyboardVisible ? 0 : insets.bottom;
  const hasBackButton = !isTab && onBack !== null;

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      <Header title={title} onBack={hasBackButton ? (onBack ?? navigation.goBack) : undefined}>
        {headerAccessory}
        <ConnectionPill />
      </Header>
      <View style={[styles.body, !footer && { paddingBottom: bottomInset }]}>
        {isScrollable ? (
          <FormScrollView contentContainerStyle={styles.content}>{children}</FormScrollView>
        ) : (
          children
        )}
      </View>
      {footer && (
        <View style={[styles.footer, { paddingBottom: bottomInset + spacing.md }]}>{footer}</View>
      )}
    </KeyboardAvoidingView>
  );
}

const useStyles = createStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  body: { flex: 1 },
  content: { flexGrow: 1, padding: spacing.lg, gap: spacing.lg },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
