import { useFocusEffect } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { useSessionStore } from '../../hooks/useSession';
import { ImportFlow } from './import/ImportFlow';
import { ProgressView } from './import/ProgressView';
import { ResultView } from './import/ResultView';

export function ImportProductsScreen(): ReactNode {
  const progress = useSessionStore('productImport', (state) => state.progress);
  useFocusEffect(useSessionStore('productImport', (state) => state.watch));

  if (!progress) return <ImportFlow />;
  const hasEnded = progress.status === 'finished' || progress.status === 'stopped';
  return hasEnded ? <ResultView progress={progress} /> : <ProgressView progress={progress} />;
}
