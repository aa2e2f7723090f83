import { BottomSheetTextInput, useBottomSheetInternal } from '@gorhom/bottom-sheet';
import type { ReactNode, Ref } from 'react';
import { TextInput, type TextInputProps } from 'react-native';

import { createStyles, spacing, typography, useTheme } from '../../theme';

export interface BareInputProps extends TextInputProps {
  ref?: Ref<TextInput>;
}

/** A themed text input without an outline. Inside a sheet, it lifts the sheet above the keyboard. */
export function BareInput({ style, ...inputProps }: BareInputProps): ReactNode {
  const styles = useStyles();
  const { colors, scheme } = useTheme();
  const isInSheet = useBottomSheetInternal(true) !== null;
  const Input = isInSheet ? (BottomSheetTextInput as unknown as typeof TextInput) : TextInput;
  const isNumberPad = inputProps.inputMode === 'decimal' || inputProps.inputMode === 'numeric';

  return (
    <Input
      placeholderTextColor={colors.placeholder}
      cursorColor={colors.primary}
      keyboardAppearance={scheme}
      maxFontSizeMultiplier={2}
      // iOS's number pads have no return key. This adds a Done button above them.
      enterKeyHint={isNumberPad ? 'done' : undefined}
      {...inputProps}
      style={[styles.input, inputProps.multiline && styles.multiline, style]}
    />
  );
}

const useStyles = createStyles((colors) => ({
  input: {
    flex: 1,
    alignSelf: 'stretch',
    minWidth: 0,
    padding: spacing.md,
    color: colors.text,
    fontFamily: typography.body.fontFamily,
    fontSize: typography.body.fontSize,
    // The surrounding field draws the focus ring.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { minHeight: 88, textAlignVertical: 'top' },
}));
