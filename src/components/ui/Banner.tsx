import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import { MIN_TOUCH_SIZE, radius, spacing, toneColors, useTheme, type Tone } from '../../theme';
import { Icon, type IconComponent } from './Icon';
import { Column, Row } from './Stack';
import { Text } from './Text';
import { Touchable } from './Touchable';

export const TONE_ICONS: Record<Tone, IconComponent> = {
  neutral: Info,
  primary: Info,
  accent: Info,
  success: CircleCheck,
  warning: TriangleAlert,
  error: CircleAlert,
};

export interface InlineAction {
  label: string;
  onPress: () => void;
}

interface BannerProps {
  tone: Tone;
  title: string;
  message?: string;
  icon?: IconComponent;
  action?: InlineAction;
}

/** A message inside a screen. An error is announced to screen readers. */
export function Banner({
  tone,
  title,
  message,
  icon = TONE_ICONS[tone],
  action,
}: BannerProps): ReactNode {
  const { colors } = useTheme();
  const { foreground, tint } = toneColors[tone];
  useAnnouncement(tone === 'error' ? title : undefined);

  return (
    <Row
      gap="md"
      style={[
        styles.banner,
        { backgroundColor: colors[tint], borderColor: `${colors[foreground]}33` },
      ]}
    >
      <Icon icon={icon} color={foreground} />
      <Column isFlexible style={styles.text}>
        <Text variant={message ? 'rowTitle' : 'captionStrong'} color={foreground}>
          {title}
        </Text>
        {message && (
          <Text variant="caption" color={foreground}>
            {message}
          </Text>
        )}
      </Column>
      {action && (
        <Touchable label={action.label} onPress={action.onPress} style={styles.action}>
          <Text variant="rowTitle" color={foreground} align="right" style={styles.actionLabel}>
            {action.label}
          </Text>
        </Touchable>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  banner: { paddingHorizontal: spacing.md, borderRadius: radius.field, borderWidth: 1 },
  text: { paddingVertical: spacing.md },
  action: {
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
    maxWidth: '35%',
    justifyContent: 'center',
  },
  actionLabel: { textDecorationLine: 'underline' },
});
