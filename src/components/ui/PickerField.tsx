import { Picker } from '@react-native-picker/picker';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState, type ReactNode } from 'react';
import { Keyboard, Platform, StyleSheet, View } from 'react-native';

import { t } from '../../i18n';
import { spacing, useTheme } from '../../theme';
import { Button } from './Button';
import { Dialog } from './Dialog';
import { Field, type FieldProps } from './Field';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface PickerOption {
  value: string;
  label: string;
}

interface PickerFieldProps extends FieldProps {
  value: string;
  options: readonly PickerOption[];
  onChange: (value: string) => void;
}

/** A field that opens the system's picker. Its `Picker` has the test id `picker-<label>`. */
export function PickerField({
  value,
  options,
  onChange,
  ...fieldProps
}: PickerFieldProps): ReactNode {
  const { colors } = useTheme();
  /** The iOS wheel's position while it is open. Options that it passes are not reported. */
  const [wheelValue, setWheelValue] = useState<string>();
  const { label } = fieldProps;
  const valueLabel = options.find((option) => option.value === value)?.label ?? value;

  const items = options.map((option) => <Picker.Item key={option.value} {...option} />);
  const valueText = (
    <>
      <Text color={value === '' ? 'placeholder' : 'text'} numberOfLines={1} style={styles.value}>
        {valueLabel}
      </Text>
      <Icon icon={ChevronDown} color="placeholder" />
    </>
  );

  if (Platform.OS !== 'ios') {
    // The picker is a dropdown here, so an invisible one covers the themed field.
    return (
      <Field {...fieldProps}>
        <View aria-hidden style={styles.content}>
          {valueText}
        </View>
        <Picker
          testID={`picker-${label}`}
          accessibilityLabel={label}
          prompt={label}
          selectedValue={value}
          onValueChange={(selected) => onChange(selected)}
          style={[StyleSheet.absoluteFill, styles.invisible]}
        >
          {items}
        </Picker>
      </Field>
    );
  }

  const openWheel = (): void => {
    Keyboard.dismiss();
    setWheelValue(value);
  };
  const confirmWheel = (): void => {
    onChange(wheelValue ?? value);
    setWheelValue(undefined);
  };
  return (
    <Field {...fieldProps}>
      <Touchable
        label={label}
        aria-valuetext={valueLabel}
        onPress={openWheel}
        style={styles.content}
      >
        {valueText}
      </Touchable>
      <Dialog
        title={label}
        isOpen={wheelValue !== undefined}
        onClose={() => setWheelValue(undefined)}
      >
        <Picker
          testID={`picker-${label}`}
          selectedValue={wheelValue}
          onValueChange={(selected) => setWheelValue(selected)}
          itemStyle={{ color: colors.text }}
        >
          {items}
        </Picker>
        <Button label={t('common.done')} onPress={confirmWheel} />
      </Dialog>
    </Field>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1, flexDirection: 'row', alignItems: 'center', padding: spacing.md },
  value: { flex: 1 },
  invisible: { opacity: 0 },
});
