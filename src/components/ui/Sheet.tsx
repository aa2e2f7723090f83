import {
  BottomSheetBackdrop,
  BottomSheetModal,
  BottomSheetScrollView,
  useBottomSheetTimingConfigs,
  type BottomSheetBackdropProps,
} from '@gorhom/bottom-sheet';
import X from 'lucide-react-native/icons/x';
import { useEffect, useRef, type ReactNode } from 'react';
import { Keyboard } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useBackButton } from '../../hooks/useBackButton';
import { t } from '../../i18n';
import { createStyles, durationMs, radius, spacing } from '../../theme';
import { IconButton } from './IconButton';
import { useHiddenBackground } from './SheetProvider';
import { Column, Row } from './Stack';
import { Text } from './Text';

const FULL_HEIGHT = ['100%'];

interface SheetProps {
  title: string;
  isOpen: boolean;
  /** Called for the close button, a swipe down, the backdrop and Android's back button. */
  onClose: () => void;
  /** Fills the screen and leaves padding, scrolling and the bottom inset to `children`. */
  isFullHeight?: boolean;
  children: ReactNode;
}

function Backdrop(props: BottomSheetBackdropProps): ReactNode {
  return (
    <BottomSheetBackdrop {...props} accessible={false} appearsOnIndex={0} disappearsOnIndex={-1} />
  );
}

/** A bottom sheet. Its content mounts when it opens, outside the screen's navigation context. */
export function Sheet({ title, isOpen, onClose, isFullHeight, children }: SheetProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const animationConfigs = useBottomSheetTimingConfigs({ duration: durationMs.sheet });
  const modalRef = useRef<BottomSheetModal>(null);
  const isPresentedRef = useRef(false);

  useEffect(() => {
    if (isOpen === isPresentedRef.current) return;
    isPresentedRef.current = isOpen;
    Keyboard.dismiss();
    if (isOpen) modalRef.current?.present();
    else modalRef.current?.dismiss();
  }, [isOpen]);
  useBackButton(isOpen, onClose);
  useHiddenBackground(isOpen);

  const handleDismiss = (): void => {
    if (!isPresentedRef.current) return;
    isPresentedRef.current = false;
    onClose();
  };

  const header = (
    <Row gap="sm" style={isFullHeight && styles.fullHeightHeader}>
      <Text variant="title" role="heading" style={styles.title}>
        {title}
      </Text>
      <IconButton label={t('common.close')} icon={X} onPress={onClose} />
    </Row>
  );

  return (
    <BottomSheetModal
      ref={modalRef}
      // An accessible sheet would hide its controls from VoiceOver.
      accessible={false}
      animationConfigs={animationConfigs}
      backdropComponent={Backdrop}
      backgroundStyle={styles.background}
      handleIndicatorStyle={styles.handle}
      enableDynamicSizing={!isFullHeight}
      snapPoints={isFullHeight ? FULL_HEIGHT : undefined}
      keyboardBehavior={isFullHeight ? 'extend' : 'interactive'}
      keyboardBlurBehavior="restore"
      topInset={insets.top + spacing.sm}
      onDismiss={handleDismiss}
    >
      {isFullHeight ? (
        <Column isFlexible onAccessibilityEscape={onClose}>
          {header}
          {children}
        </Column>
      ) : (
        <BottomSheetScrollView keyboardShouldPersistTaps="handled">
          <Column
            gap="md"
            onAccessibilityEscape={onClose}
            style={[styles.content, { paddingBottom: insets.bottom + spacing.lg }]}
          >
            {header}
            {children}
          </Column>
        </BottomSheetScrollView>
      )}
    </BottomSheetModal>
  );
}

const useStyles = createStyles((colors) => ({
  background: {
    backgroundColor: colors.background,
    borderRadius: 0,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
  },
  handle: { width: 40, backgroundColor: colors.borderStrong },
  fullHeightHeader: { paddingLeft: spacing.lg, paddingRight: spacing.sm },
  title: { flex: 1 },
  content: { paddingHorizontal: spacing.lg },
}));
