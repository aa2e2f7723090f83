import Check from 'lucide-react-native/icons/check';
import CircleStop from 'lucide-react-native/icons/circle-stop';
import { useEffect, useMemo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Button, Column, IconTile, Text } from '../../../components/ui';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useSessionStore } from '../../../hooks/useSession';
import { t } from '../../../i18n';
import { getDoneCount, type ImportProgress } from '../../../stores/csv/createProductImportStore';
import { spacing } from '../../../theme';
import { OfflineBanner } from '../../shared/OfflineBanner';
import { Screen } from '../../shared/Screen';
import { CountTiles } from './CountTiles';
import { RejectionsHeading } from './RejectionsHeading';
import { RowList } from './RowList';

export function ResultView({ progress }: { progress: ImportProgress }): ReactNode {
  const navigation = useAppNavigation();
  const dismiss = useSessionStore('productImport', (state) => state.dismiss);
  const isFinished = progress.status === 'finished';
  const title = t(isFinished ? 'csv.result.finished' : 'csv.result.stopped');
  const rejections = useMemo(
    () => [...progress.rejections].sort((first, second) => first.rowNumber - second.rowNumber),
    [progress.rejections],
  );
  useAnnouncement(title);
  // Dismissing on unmount keeps the result on screen during the transition.
  useEffect(() => dismiss, [dismiss]);

  const header = (
    <>
      <Column gap="sm" align="center" style={styles.hero}>
        <IconTile
          icon={isFinished ? Check : CircleStop}
          tone={isFinished ? 'success' : 'warning'}
          size={80}
          isRound
        />
        <Text variant="display" align="center" role="heading">
          {title}
        </Text>
        <Text variant="rowBody" color="textSecondary" align="center">
          {isFinished
            ? t('csv.result.finishedHint', { count: progress.createdCount + progress.updatedCount })
            : t('csv.result.stoppedHint', { count: progress.stepCount - getDoneCount(progress) })}
        </Text>
      </Column>
      <CountTiles
        counts={{
          created: progress.createdCount,
          updated: progress.updatedCount,
          unchanged: progress.unchangedCount,
          rejected: rejections.length,
        }}
      />
      <OfflineBanner message={t('csv.result.offline')} />
      {rejections.length > 0 && <RejectionsHeading rejections={rejections} />}
    </>
  );

  return (
    <Screen
      title={t('csv.importTitle')}
      isScrollable={false}
      footer={
        <>
          <Button
            label={t('csv.result.viewProducts')}
            onPress={() => navigation.popTo('Tabs', { screen: 'Inventory' })}
          />
          <Button
            label={t('csv.result.importAnother')}
            variant="ghost"
            size="small"
            onPress={dismiss}
          />
        </>
      }
    >
      <RowList header={header} rows={rejections} />
    </Screen>
  );
}

const styles = StyleSheet.create({ hero: { paddingTop: spacing.lg, paddingBottom: spacing.sm } });
