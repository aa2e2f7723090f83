import { usePreventRemove } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';

import { useAppNavigation } from '../../../hooks/useAppNavigation';
import type { CatalogFile } from '../../../stores/csv/pickCatalogFile';
import { ColumnsStep } from './ColumnsStep';
import { PreviewStep } from './PreviewStep';
import { useColumnChoices } from './useColumnChoices';

const BACK_ACTION_TYPES = ['GO_BACK', 'POP'];

interface FileStepsProps {
  file: CatalogFile;
  onClose: () => void;
}

/** The steps from a picked file to its confirmation. Every way of going back goes one step back. */
export function FileSteps({ file, onClose }: FileStepsProps): ReactNode {
  const navigation = useAppNavigation();
  const choices = useColumnChoices(file.table);
  const [isPreviewing, setIsPreviewing] = useState(false);

  usePreventRemove(true, ({ data: { action } }) => {
    if (!BACK_ACTION_TYPES.includes(action.type)) navigation.dispatch(action);
    else if (isPreviewing) setIsPreviewing(false);
    else onClose();
  });

  return isPreviewing ? (
    <PreviewStep file={file} choices={choices} />
  ) : (
    <ColumnsStep file={file} choices={choices} onContinue={() => setIsPreviewing(true)} />
  );
}
