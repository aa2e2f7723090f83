import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';

import { Banner, Button, EmptyState, showErrorToast } from '../../components/ui';
import { useAccountActions } from '../../hooks/useAccount';
import { getErrorMessage, t } from '../../i18n';
import { useTheme } from '../../theme';
import { StandaloneScreen } from './StandaloneScreen';

/** Shows from the confirmation until the account is gone, across restarts. */
export function DeletionScreen({ uid, error }: { uid: string; error: unknown }): ReactNode {
  const { colors } = useTheme();
  const { deleteAccount } = useAccountActions();

  return (
    <StandaloneScreen>
      {error ? (
        <EmptyState
          illustration="error"
          title={t('profile.deletion.interrupted')}
          message={t('profile.deletion.interruptedHint')}
        >
          <Banner tone="error" title={getErrorMessage(error)} />
          <Button
            label={t('common.retry')}
            onPress={() => deleteAccount(uid).catch(showErrorToast)}
          />
        </EmptyState>
      ) : (
        <EmptyState
          illustration="receipt"
          title={t('profile.deletion.running')}
          message={t('profile.deletion.runningHint')}
        >
          <ActivityIndicator size="large" color={colors.primary} />
        </EmptyState>
      )}
    </StandaloneScreen>
  );
}
