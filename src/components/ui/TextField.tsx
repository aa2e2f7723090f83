import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '../../theme';
import { BareInput, type BareInputProps } from './BareInput';
import { Field, type FieldProps } from './Field';
import { Text } from './Text';

export interface TextFieldProps extends FieldProps, Omit<BareInputProps, 'style'> {
  /** A unit before the value, such as a currency symbol. */
  prefix?: string;
  suffix?: string;
  /** A button at the end of the field. */
  trailing?: ReactNode;
}

export function TextField({
  label,
  labelAccessory,
  error,
  warning,
  hint,
  isHighlighted,
  style,
  prefix,
  suffix,
  trailing,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactNode {
  const [isFocused, setIsFocused] = useState(false);
  return (
    <Field {...{ label, labelAccessory, error, warning, hint, isHighlighted, isFocused, style }}>
      {prefix && (
        <Text color="textSecondary" style={styles.prefix}>
          {prefix}
        </Text>
      )}
      <BareInput
        aria-label={label}
        accessibilityHint={error ?? hint}
        {...inputProps}
        style={prefix !== undefined && styles.inputAfterPrefix}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
      />
      {suffix && (
        <Text color="textSecondary" style={styles.suffix}>
          {suffix}
        </Text>
      )}
      {trailing}
    </Field>
  );
}

const styles = StyleSheet.create({
  prefix: { paddingLeft: spacing.md },
  inputAfterPrefix: { paddingLeft: spacing.xs },
  suffix: { paddingRight: spacing.md },
});
