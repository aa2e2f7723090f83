import type { ReactNode } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';

import { getErrorMessage } from '../../i18n';
import { createStyles, radius, shadows, spacing } from '../../theme';
import { TONE_ICONS, type InlineAction } from './Banner';
import { Button } from './Button';
import { IconTile } from './Icon';
import { Column, Row } from './Stack';
import { Text } from './Text';

const BRIEF_DURATION_MS = 2_500;
const READING_DURATION_MS = 6_000;

export interface ToastMessage {
  tone: 'success' | 'info' | 'warning' | 'error';
  title: string;
  detail?: string;
  action?: InlineAction;
}

export function showToast(message: ToastMessage): void {
  const isBrief = message.tone === 'success' && !message.action && !message.detail;
  AccessibilityInfo.announceForAccessibility(
    message.detail ? `${message.title}\n${message.detail}` : message.title,
  );
  Toast.show({
    type: 'message',
    props: message,
    visibilityTime: isBrief ? BRIEF_DURATION_MS : READING_DURATION_MS,
  });
}

export function showErrorToast(error: unknown): void {
  showToast({ tone: 'error', title: getErrorMessage(error) });
}

function ToastCard({ tone, title, detail, action }: ToastMessage): ReactNode {
  const styles = useStyles();
  const iconTone = tone === 'info' ? 'primary' : tone;
  return (
    <Row gap="md" style={styles.card}>
      <IconTile icon={TONE_ICONS[iconTone]} tone={iconTone} size={36} />
      <Column isFlexible>
        <Text variant="rowTitle" color="surface" numberOfLines={4}>
          {title}
        </Text>
        {detail && (
          <Text variant="caption" color="surface">
            {detail}
          </Text>
        )}
      </Column>
      {action && (
        <Button
          label={action.label}
          variant="tinted"
          size="small"
          onPress={() => {
            Toast.hide();
            action.onPress();
          }}
        />
      )}
    </Row>
  );
}

const toastConfig: ToastConfig = {
  message: ({ props, isVisible }) => isVisible && <ToastCard {...(props as ToastMessage)} />,
};

/** Draws toasts below the header, where they cover neither the back button nor a screen's action. */
export function ToastHost(): ReactNode {
  return <Toast config={toastConfig} topOffset={useSafeAreaInsets().top + 64} />;
}

const useStyles = createStyles((colors) => ({
  card: {
    width: '92%',
    maxWidth: 440,
    padding: spacing.md,
    borderRadius: radius.card,
    // Inverted, so that it stands apart from the cards beneath it.
    backgroundColor: colors.text,
    boxShadow: shadows.raised,
  },
}));
