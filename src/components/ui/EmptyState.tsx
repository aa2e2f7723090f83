import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { getErrorMessage, t } from '../../i18n';
import { spacing } from '../../theme';
import { Illustration, type IllustrationName } from '../illustrations/Illustration';
import { Button } from './Button';
import { Column } from './Stack';
import { Text } from './Text';

interface EmptyStateProps {
  illustration: IllustrationName;
  title: string;
  message?: string;
  /** Buttons that say what to do next. */
  children?: ReactNode;
}

/** Fills and centres itself in a screen's content. */
export function EmptyState({ illustration, title, message, children }: EmptyStateProps): ReactNode {
  return (
    <Column gap="lg" align="center" justify="center" style={styles.container}>
      <Illustration name={illustration} />
      <Column gap="sm" style={styles.text}>
        <Text variant="title" align="center" role="heading">
          {title}
        </Text>
        {message && (
          <Text variant="rowBody" color="textSecondary" align="center">
            {message}
          </Text>
        )}
      </Column>
      {children && (
        <Column gap="sm" style={styles.actions}>
          {children}
        </Column>
      )}
    </Column>
  );
}

interface ErrorStateProps {
  /** Shows "You're offline" instead of the error. */
  isOffline: boolean;
  error?: unknown;
  onRetry: () => void;
}

/** The fallback for content that failed to load. */
export function ErrorState({ isOffline, error, onRetry }: ErrorStateProps): ReactNode {
  return (
    <EmptyState
      illustration={isOffline ? 'offline' : 'error'}
      title={t(isOffline ? 'errors.offline' : 'common.loadFailed')}
      message={isOffline ? t('common.offlineHint') : getErrorMessage(error)}
    >
      <Button label={t('common.retry')} variant="secondary" onPress={onRetry} />
    </EmptyState>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, paddingVertical: spacing.lg },
  text: { maxWidth: 320, paddingHorizontal: spacing.sm },
  actions: { width: '100%', maxWidth: 280, marginTop: spacing.xs },
});
