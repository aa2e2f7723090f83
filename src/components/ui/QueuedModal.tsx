import {
  createContext,
  useContext,
  useEffect,
  useId,
  useState,
  type Dispatch,
  type ReactNode,
  type SetStateAction,
} from 'react';
import { Modal, Platform, type ModalProps } from 'react-native';

/** iOS ignores a modal that is presented while the previous one is still animating out. */
const DISMISSAL_MS = Platform.OS === 'ios' ? 400 : 0;

type ModalQueue = [modalIds: string[], setModalIds: Dispatch<SetStateAction<string[]>>];

const ModalQueueContext = createContext<ModalQueue | undefined>(undefined);

export function ModalQueueProvider({ children }: { children: ReactNode }): ReactNode {
  return <ModalQueueContext value={useState<string[]>([])}>{children}</ModalQueueContext>;
}

/** An edge-to-edge `Modal` that waits for those mounted before it, since iOS shows only one. */
export function QueuedModal(props: Omit<ModalProps, 'visible'>): ReactNode {
  const id = useId();
  const queue = useContext(ModalQueueContext);
  if (!queue) throw new Error('QueuedModal requires a ModalQueueProvider ancestor');
  const [modalIds, setModalIds] = queue;

  useEffect(() => {
    setModalIds((ids) => [...ids, id]);
    return () => {
      setTimeout(
        () => setModalIds((ids) => ids.filter((_, index) => index !== ids.indexOf(id))),
        DISMISSAL_MS,
      );
    };
  }, [id, setModalIds]);

  return modalIds[0] === id && <Modal statusBarTranslucent navigationBarTranslucent {...props} />;
}
