import { t } from '../../i18n';
import type { EditOutcome } from '../../services/sync/SyncServer';
import type { Notice } from './SyncSession';

/** One notice for the edits that one replay rolled back. It explains the first of them. */
export function buildRejectionNotice(outcomes: readonly EditOutcome[]): Notice {
  const { edit, rejection = 'write_refused' } = outcomes[0]!;
  const isConflict = rejection === 'superseded' || rejection === 'product_deleted';
  const name = edit.productName;
  return {
    tone: isConflict ? 'warning' : 'error',
    title:
      outcomes.length === 1
        ? t(`sync.notSaved.${edit.kind}`, { name })
        : t('sync.notSaved.several', { name, changeCount: outcomes.length }),
    detail: t(`sync.rejections.${rejection}`),
  };
}

export function buildSaleRefusedNotice(): Notice {
  return {
    tone: 'warning',
    title: t('sync.saleRefused.title'),
    detail: t('sync.saleRefused.detail'),
  };
}

export function buildMirrorFailedNotice(): Notice {
  return {
    tone: 'error',
    title: t('sync.mirrorFailed.title'),
    detail: t('sync.mirrorFailed.detail'),
  };
}

export function buildEntriesLostNotice(): Notice {
  return {
    tone: 'error',
    title: t('sync.entriesLost.title'),
    detail: t('sync.entriesLost.detail'),
  };
}
