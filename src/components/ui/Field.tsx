import { useContext, useEffect, useRef, type ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import { createStyles, radius, spacing } from '../../theme';
import { RevealFieldContext } from './FormScrollView';
import { Row } from './Stack';
import { Text } from './Text';

export interface FieldProps {
  label: string;
  /** Beside the label: "Optional", or a badge. */
  labelAccessory?: ReactNode;
  error?: string;
  warning?: string;
  hint?: string;
  /** Tints a value that the seller did not type, such as a suggestion. */
  isHighlighted?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** The label, outline and message that every form control shares. */
export function Field({
  label,
  labelAccessory,
  error,
  warning,
  hint,
  isHighlighted,
  isFocused,
  style,
  children,
}: FieldProps & { isFocused?: boolean; children: ReactNode }): ReactNode {
  const styles = useStyles();
  const message = error ?? warning ?? hint;
  const nonErrorColor = warning ? 'warning' : 'textSecondary';
  useAnnouncement(error);

  const fieldRef = useRef<View>(null);
  const revealField = useContext(RevealFieldContext);
  const revealIfFocused = (): void => {
    if (isFocused && fieldRef.current) revealField?.(fieldRef.current);
  };
  useEffect(revealIfFocused, [isFocused, revealField]);

  return (
    <View ref={fieldRef} onLayout={revealIfFocused} style={[styles.field, style]}>
      <Row gap="sm" justify="space-between" style={styles.labelRow}>
        <Text variant="captionStrong" color="textSecondary" style={styles.label}>
          {label}
        </Text>
        {typeof labelAccessory === 'string' ? (
          <Text variant="caption" color="placeholder">
            {labelAccessory}
          </Text>
        ) : (
          labelAccessory
        )}
      </Row>
      <View
        style={[
          styles.outline,
          isHighlighted && styles.highlighted,
          isFocused && styles.focused,
          error !== undefined && styles.invalid,
        ]}
      >
        {children}
      </View>
      {message && (
        <Text variant="caption" color={error ? 'error' : nonErrorColor}>
          {message}
        </Text>
      )}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  field: { gap: spacing.xs },
  labelRow: { minHeight: 22 },
  label: { flexShrink: 1 },
  outline: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 50,
    borderRadius: radius.field,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    backgroundColor: colors.surface,
  },
  highlighted: { backgroundColor: colors.accentTint, borderColor: colors.accent },
  focused: { borderColor: colors.primary, boxShadow: `0 0 0 1px ${colors.primary}` },
  invalid: { borderColor: colors.error, boxShadow: `0 0 0 1px ${colors.error}` },
}));
