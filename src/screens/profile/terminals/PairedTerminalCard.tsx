import type { Terminal } from '@snaptill/domain';
import type { ReactNode } from 'react';

import { Illustration } from '../../../components/illustrations/Illustration';
import { Button, Card, Column, showErrorToast, Text, useConfirm } from '../../../components/ui';
import { useAction } from '../../../hooks/useAction';
import { useSession } from '../../../hooks/useSession';
import { t } from '../../../i18n';
import { TerminalStatusBadge } from './TerminalStatusBadge';

export function PairedTerminalCard({ terminal }: { terminal: Terminal }): ReactNode {
  const { terminals } = useSession();
  const confirm = useConfirm();

  const unpair = useAction(async () => {
    const isConfirmed = await confirm({
      title: t('terminals.unpairTitle', { label: terminal.label }),
      message: t('terminals.unpairMessage'),
      confirmLabel: t('terminals.unpair'),
      isDestructive: true,
    });
    if (isConfirmed) await terminals.getState().unpairTerminal(terminal.id);
  }, showErrorToast);

  return (
    <Card testID="paired-terminal">
      <Column gap="sm" align="center">
        <Illustration name="terminal" />
        <Text variant="title" align="center">
          {terminal.label}
        </Text>
        <TerminalStatusBadge status={terminal.status} />
        {terminal.status === 'offline' && (
          <Text variant="caption" color="textSecondary" align="center">
            {t('terminals.offlineTerminalHint')}
          </Text>
        )}
      </Column>
      <Button
        label={t('terminals.unpair')}
        variant="dangerGhost"
        size="small"
        isBusy={unpair.isBusy}
        onPress={unpair.run}
      />
    </Card>
  );
}
