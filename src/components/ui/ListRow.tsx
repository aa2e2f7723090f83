import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing, type Tone } from '../../theme';
import { Icon, IconTile, type IconComponent } from './Icon';
import { Column } from './Stack';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ListRowProps {
  title: string;
  subtitle?: string;
  icon?: IconComponent;
  tone?: Tone;
  trailing?: ReactNode;
  /** Spoken for `trailing`, which screen readers skip in a row with `onPress`. */
  valueText?: string;
  /** Makes the row a button with a chevron. */
  onPress?: () => void;
}

/** A row of a `RowGroup`. */
export function ListRow({
  title,
  subtitle,
  icon,
  tone,
  trailing,
  valueText,
  onPress,
}: ListRowProps): ReactNode {
  const content = (
    <>
      {icon && <IconTile icon={icon} tone={tone} />}
      <Column isFlexible>
        <Text variant="rowTitle">{title}</Text>
        {subtitle !== undefined && (
          <Text variant="caption" color="textSecondary">
            {subtitle}
          </Text>
        )}
      </Column>
      {trailing}
    </>
  );

  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable
      label={title}
      aria-valuetext={valueText}
      accessibilityHint={subtitle}
      onPress={onPress}
      style={styles.row}
    >
      {content}
      <Icon icon={ChevronRight} size={18} color="placeholder" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 60,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
});
