import type { ReactNode } from 'react';
import { KeyboardAvoidingView, Pressable, StyleSheet, View } from 'react-native';

import { createStyles, radius, shadows, spacing } from '../../theme';
import { FormScrollView } from './FormScrollView';
import { QueuedModal } from './QueuedModal';
import { Text } from './Text';

interface DialogProps {
  title: string;
  isOpen: boolean;
  /** Called for a tap outside the dialog and for Android's back button. */
  onClose: () => void;
  children: ReactNode;
}

export function Dialog({ title, isOpen, onClose, children }: DialogProps): ReactNode {
  const styles = useStyles();
  if (!isOpen) return null;
  return (
    <QueuedModal transparent animationType="fade" onRequestClose={onClose}>
      <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
        <Pressable
          accessible={false}
          tabIndex={-1}
          onPress={onClose}
          style={StyleSheet.absoluteFill}
        />
        <View onAccessibilityEscape={onClose} style={styles.dialog}>
          <FormScrollView bounces={false} contentContainerStyle={styles.content}>
            <Text variant="title" role="heading">
              {title}
            </Text>
            {children}
          </FormScrollView>
        </View>
      </KeyboardAvoidingView>
    </QueuedModal>
  );
}

const useStyles = createStyles((colors) => ({
  scrim: { flex: 1, alignItems: 'center', justifyContent: 'center', backgroundColor: colors.scrim },
  dialog: {
    width: '88%',
    maxWidth: 400,
    maxHeight: '85%',
    flexShrink: 1,
    borderRadius: radius.sheet,
    backgroundColor: colors.surface,
    boxShadow: shadows.raised,
  },
  content: { padding: spacing.xl, gap: spacing.md },
}));
