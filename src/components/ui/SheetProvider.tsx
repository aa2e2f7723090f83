import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import {
  createContext,
  useContext,
  useEffect,
  useState,
  type Dispatch,
  type ReactNode,
  type SetStateAction,
} from 'react';

import { Column } from './Stack';

const OpenSheetCountContext = createContext<Dispatch<SetStateAction<number>> | undefined>(
  undefined,
);

/** Draws each `Sheet` above `children`, which screen readers skip while one is open. */
export function SheetProvider({ children }: { children: ReactNode }): ReactNode {
  const [openSheetCount, setOpenSheetCount] = useState(0);
  return (
    <OpenSheetCountContext value={setOpenSheetCount}>
      <BottomSheetModalProvider>
        {/* A collapsable view would reparent the native screens whenever aria-hidden changes. */}
        <Column isFlexible collapsable={false} aria-hidden={openSheetCount > 0}>
          {children}
        </Column>
      </BottomSheetModalProvider>
    </OpenSheetCountContext>
  );
}

/** While `isOpen`, hides the content of the `SheetProvider` from screen readers. */
export function useHiddenBackground(isOpen: boolean): void {
  const setOpenSheetCount = useContext(OpenSheetCountContext);
  if (!setOpenSheetCount) throw new Error('useHiddenBackground requires a SheetProvider ancestor');
  useEffect(() => {
    if (!isOpen) return;
    setOpenSheetCount((count) => count + 1);
    return () => setOpenSheetCount((count) => count - 1);
  }, [isOpen, setOpenSheetCount]);
}
