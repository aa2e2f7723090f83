import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { createStyles, durationMs, MIN_TOUCH_SIZE, radius, spacing } from '../../theme';
import { Icon } from './Icon';
import { Column } from './Stack';
import { Text } from './Text';
import { Touchable } from './Touchable';

const THUMB_TRAVEL = 20;

interface ToggleProps {
  label: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
  isDisabled?: boolean;
}

interface ToggleRowProps extends ToggleProps {
  description?: string;
}

function SwitchTrack({ isOn }: { isOn: boolean }): ReactNode {
  const styles = useStyles();
  const position = useAnimatedStyle(
    () => ({
      transform: [
        { translateX: withTiming(isOn ? THUMB_TRAVEL : 0, { duration: durationMs.tab }) },
      ],
    }),
    [isOn],
  );
  return (
    <View style={[styles.track, isOn && styles.on]}>
      <Animated.View style={[styles.thumb, position]} />
    </View>
  );
}

function ToggleLabel({
  label,
  description,
}: Pick<ToggleRowProps, 'label' | 'description'>): ReactNode {
  return (
    <Column isFlexible>
      <Text variant="rowTitle">{label}</Text>
      {description && (
        <Text variant="caption" color="textSecondary">
          {description}
        </Text>
      )}
    </Column>
  );
}

function getToggleProps({ label, isOn, onChange, isDisabled }: ToggleProps) {
  return { label, 'aria-checked': isOn, disabled: isDisabled, onPress: () => onChange(!isOn) };
}

/** A switch on its own, for a row that has another action. */
export function Switch(props: ToggleProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable role="switch" {...getToggleProps(props)} style={styles.switchTarget}>
      <SwitchTrack isOn={props.isOn} />
    </Touchable>
  );
}

/** A row of a `RowGroup` that toggles as a whole. */
export function SwitchRow(props: ToggleRowProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      role="switch"
      {...getToggleProps(props)}
      accessibilityHint={props.description}
      style={styles.row}
    >
      <ToggleLabel label={props.label} description={props.description} />
      <SwitchTrack isOn={props.isOn} />
    </Touchable>
  );
}

/** A row of a `RowGroup` with a tick box. */
export function CheckboxRow(props: ToggleRowProps & { trailing?: ReactNode }): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      role="checkbox"
      {...getToggleProps(props)}
      accessibilityHint={props.description}
      style={styles.row}
    >
      <View style={[styles.box, props.isOn && styles.on]}>
        {props.isOn && <Icon icon={Check} size={16} color="onBrand" />}
      </View>
      <ToggleLabel label={props.label} description={props.description} />
      {props.trailing}
    </Touchable>
  );
}

const useStyles = createStyles((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 56,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  switchTarget: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
  track: { width: 50, padding: 3, borderRadius: radius.full, backgroundColor: colors.borderStrong },
  thumb: { width: 24, height: 24, borderRadius: radius.full, backgroundColor: colors.onBrand },
  box: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 7,
    borderWidth: 2,
    borderColor: colors.placeholder,
  },
  on: { backgroundColor: colors.brand, borderColor: colors.brand },
}));
