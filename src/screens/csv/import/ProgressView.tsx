import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import {
  Banner,
  Button,
  Card,
  EmptyState,
  ProgressBar,
  Row,
  Text,
  useConfirm,
} from '../../../components/ui';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useSession } from '../../../hooks/useSession';
import { getErrorMessage, t } from '../../../i18n';
import { getDoneCount, type ImportProgress } from '../../../stores/csv/createProductImportStore';
import { Screen } from '../../shared/Screen';

export function ProgressView({ progress }: { progress: ImportProgress }): ReactNode {
  const navigation = useAppNavigation();
  const confirm = useConfirm();
  const { resume, stop } = useSession().productImport.getState();
  const isPaused = progress.status === 'paused';
  const title = t(isPaused ? 'csv.progress.paused' : 'csv.progress.title');
  const doneCount = getDoneCount(progress);
  const fraction = doneCount / progress.stepCount;
  useAnnouncement(title);

  async function confirmStop(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('csv.progress.stopTitle'),
      message: t('csv.progress.stopMessage'),
      confirmLabel: t('csv.progress.stop'),
      cancelLabel: t('csv.progress.keepGoing'),
      isDestructive: true,
    });
    if (isConfirmed) stop();
  }

  return (
    <Screen
      title={t('csv.importTitle')}
      footer={
        <>
          {isPaused ? (
            <Button label={t('common.retry')} onPress={resume} />
          ) : (
            <Button label={t('csv.progress.leave')} onPress={() => navigation.goBack()} />
          )}
          <Button
            label={t('csv.progress.stop')}
            variant="dangerGhost"
            size="small"
            isBusy={progress.isStopRequested && !isPaused}
            onPress={confirmStop}
          />
        </>
      }
    >
      {isPaused && <Banner tone="error" title={getErrorMessage(progress.error)} />}
      <Card>
        <Text variant="captionStrong" color="textSecondary" numberOfLines={1}>
          {progress.fileName}
        </Text>
        <Row gap="sm" justify="space-between" align="baseline" style={styles.figures}>
          <Text variant="hero" isTabular maxFontSizeMultiplier={1.3}>
            {Math.floor(fraction * 100)}%
          </Text>
          <Text variant="rowTitle" color="textSecondary" isTabular>
            {t('csv.progress.count', { doneCount, count: progress.stepCount })}
          </Text>
        </Row>
        <ProgressBar label={title} fraction={fraction} />
      </Card>
      <EmptyState
        illustration={isPaused ? 'error' : 'products'}
        title={title}
        message={t(isPaused ? 'csv.progress.pausedHint' : 'csv.progress.hint')}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ figures: { flexWrap: 'wrap' } });
