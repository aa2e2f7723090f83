import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { Row, Text, Touchable } from '../../../components/ui';
import { useSession } from '../../../hooks/useSession';
import { t } from '../../../i18n';
import {
  COMPACT_WIDTH,
  createStyles,
  radius,
  spacing,
  toneColors,
  useTheme,
  type Tone,
} from '../../../theme';

export const ROW_GROUPS = ['created', 'updated', 'unchanged', 'rejected'] as const;
export type RowGroupName = (typeof ROW_GROUPS)[number];

const TONES: Record<RowGroupName, Tone> = {
  created: 'success',
  updated: 'primary',
  unchanged: 'neutral',
  rejected: 'error',
};

interface CountTilesProps {
  counts: Record<RowGroupName, number>;
  selectedGroup?: RowGroupName;
  /** Makes the tiles tabs. */
  onSelect?: (group: RowGroupName) => void;
}

export function CountTiles({ counts, selectedGroup, onSelect }: CountTilesProps): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const { locale } = useSession().services.device;
  const { width, fontScale } = useWindowDimensions();
  const flexBasis = width / fontScale < COMPACT_WIDTH ? '45%' : '20%';

  return (
    <Row gap="sm" align="stretch" role={onSelect && 'tablist'} style={styles.tiles}>
      {ROW_GROUPS.map((group) => {
        const name = t(`csv.groups.${group}`);
        const count = counts[group].toLocaleString(locale);
        const { foreground, tint } = toneColors[TONES[group]];
        const isSelected = group === selectedGroup;
        const style = [
          styles.tile,
          { flexBasis } as const,
          isSelected && { borderColor: colors[foreground], backgroundColor: colors[tint] },
        ];
        const content = (
          <>
            <Text variant="title" color={counts[group] > 0 ? foreground : 'placeholder'} isTabular>
              {count}
            </Text>
            <Text variant="badge" color="textSecondary" numberOfLines={1}>
              {name}
            </Text>
          </>
        );
        return onSelect ? (
          <Touchable
            key={group}
            role="tab"
            label={`${name} ${count}`}
            aria-selected={isSelected}
            onPress={() => onSelect(group)}
            style={style}
          >
            {content}
          </Touchable>
        ) : (
          <View key={group} accessible aria-label={`${name} ${count}`} style={style}>
            {content}
          </View>
        );
      })}
    </Row>
  );
}

const useStyles = createStyles((colors) => ({
  tiles: { flexWrap: 'wrap' },
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    paddingVertical: spacing.md,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
