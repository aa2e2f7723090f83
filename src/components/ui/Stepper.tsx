import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash-2';
import type { ReactNode } from 'react';

import { t } from '../../i18n';
import { createStyles, MIN_TOUCH_SIZE, radius } from '../../theme';
import { IconButton } from './IconButton';
import { Row } from './Stack';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface StepperProps {
  /** What is counted, for screen readers. */
  name: string;
  value: number;
  maximum: number;
  onChange: (value: number) => void;
  /** Makes the number a button, for typing a value. */
  onPressValue?: () => void;
  /** Shows a trash icon instead of the minus at 1, where reaching 0 removes the row. */
  isRemovable?: boolean;
}

/** Counts from 0 to `maximum`. */
export function Stepper({
  name,
  value,
  maximum,
  onChange,
  onPressValue,
  isRemovable,
}: StepperProps): ReactNode {
  const styles = useStyles();
  return (
    <Row style={styles.stepper}>
      <IconButton
        label={t('common.decrease', { name })}
        icon={isRemovable && value === 1 ? Trash : Minus}
        isDisabled={value <= 0}
        onPress={() => onChange(value - 1)}
      />
      <Touchable
        label={t('common.quantityOf', { name, value })}
        disabled={!onPressValue}
        onPress={onPressValue}
        hitSlop={4}
        style={styles.value}
      >
        <Text variant="headline" isTabular maxFontSizeMultiplier={1.4}>
          {value}
        </Text>
      </Touchable>
      <IconButton
        label={t('common.increase', { name })}
        icon={Plus}
        isDisabled={value >= maximum}
        onPress={() => onChange(value + 1)}
      />
    </Row>
  );
}

const useStyles = createStyles((colors) => ({
  stepper: { borderRadius: radius.field, backgroundColor: colors.inset },
  value: { minWidth: 36, height: MIN_TOUCH_SIZE, alignItems: 'center', justifyContent: 'center' },
}));
