import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';

import { useConfirm } from '../components/ui';
import { t } from '../i18n';

/**
 * Asks before any back action removes a screen with unsaved input.
 * Returns the function to call after saving, so that the next navigation does not ask.
 */
export function useDiscardGuard(hasUnsavedInput: boolean): () => void {
  const navigation = useNavigation();
  const confirm = useConfirm();
  const isReleasedRef = useRef(false);

  usePreventRemove(hasUnsavedInput, async ({ data }) => {
    const mayLeave =
      isReleasedRef.current ||
      (await confirm({
        title: t('common.discard.title'),
        message: t('common.discard.message'),
        confirmLabel: t('common.discard.confirm'),
        cancelLabel: t('common.discard.cancel'),
        isDestructive: true,
      }));
    if (mayLeave) navigation.dispatch(data.action);
  });

  return () => {
    isReleasedRef.current = true;
  };
}
