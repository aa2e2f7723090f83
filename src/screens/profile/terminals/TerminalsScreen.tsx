import type { DiscoveredTerminal } from '@snaptill/domain';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';

import {
  Banner,
  Button,
  EmptyState,
  ErrorState,
  RowGroup,
  Section,
  SkeletonList,
  Text,
} from '../../../components/ui';
import { useAction } from '../../../hooks/useAction';
import { useIsOnline, useSessionStore } from '../../../hooks/useSession';
import { getErrorMessage, t } from '../../../i18n';
import { OfflineBanner } from '../../shared/OfflineBanner';
import { Screen } from '../../shared/Screen';
import { DiscoveredTerminalRow } from './DiscoveredTerminalRow';
import { PairedTerminalCard } from './PairedTerminalCard';

export function TerminalsScreen(): ReactNode {
  const { pairedTerminal, discoverTerminals } = useSessionStore('terminals', (state) => state);
  const isOnline = useIsOnline();
  const [terminals, setTerminals] = useState<DiscoveredTerminal[]>();
  const search = useAction(async () => setTerminals(await discoverTerminals()));

  const startSearch = useEffectEvent(search.run);
  useEffect(() => {
    if (isOnline) void startSearch();
  }, [isOnline]);

  const hasSearchFailed = !isOnline || search.error !== undefined;
  const isErrorStateShown = hasSearchFailed && !pairedTerminal;

  function renderSearchResult(): ReactNode {
    if (isErrorStateShown) {
      return <ErrorState isOffline={!isOnline} error={search.error} onRetry={search.run} />;
    }
    if (hasSearchFailed) {
      return isOnline && <Banner tone="error" title={getErrorMessage(search.error)} />;
    }
    if (!terminals || search.isBusy) {
      return (
        <Section title={t('terminals.searching')}>
          <SkeletonList rowCount={2} />
        </Section>
      );
    }

    const unpairedTerminals = terminals.filter(({ id }) => id !== pairedTerminal?.id);
    if (unpairedTerminals.length > 0) {
      return (
        <Section title={t('terminals.available')}>
          <RowGroup>
            {unpairedTerminals.map((terminal) => (
              <DiscoveredTerminalRow key={terminal.id} terminal={terminal} />
            ))}
          </RowGroup>
        </Section>
      );
    }
    return pairedTerminal ? (
      <Text variant="caption" color="textSecondary" align="center">
        {t('terminals.noOthers')}
      </Text>
    ) : (
      <EmptyState
        illustration="terminal"
        title={t('terminals.noneFound')}
        message={t('terminals.noneFoundHint')}
      />
    );
  }

  return (
    <Screen
      title={t('terminals.title')}
      footer={
        !isErrorStateShown && (
          <Button
            label={t('terminals.searchAgain')}
            icon={RefreshCw}
            variant="secondary"
            isBusy={search.isBusy}
            isDisabled={!isOnline}
            onPress={search.run}
          />
        )
      }
    >
      {pairedTerminal && (
        <>
          <OfflineBanner message={t('terminals.offlineHint')} />
          <Section title={t('terminals.paired')}>
            <PairedTerminalCard terminal={pairedTerminal} />
          </Section>
        </>
      )}
      {renderSearchResult()}
    </Screen>
  );
}
