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
/** Several times the length of the presentation's animation. */
export const PRESENTATION_TIMEOUT_MS = 2_000;

type QueuedModalProps = Omit<ModalProps, 'visible' | 'onShow'>;
type ModalQueue = [modalIds: string[], setModalIds: Dispatch<SetStateAction<string[]>>];

const ModalQueueContext = createContext<ModalQueue | undefined>(undefined);

export function ModalQueueProvider({ children }: { children: ReactNode }): ReactNode {
  return <ModalQueueContext value={useState<string[]>([])}>{children}</ModalQueueContext>;
}

/**
 * iOS refuses a modal while a share sheet or a system picker is open, and React Native does not
 * present it again. This one remounts until `onShow` confirms the presentation.
 */
function RetryingModal(props: QueuedModalProps): ReactNode {
  const [attemptCount, setAttemptCount] = useState(1);
  const [isPresented, setIsPresented] = useState(Platform.OS !== 'ios');

  useEffect(() => {
    if (isPresented) return;
    const timer = setTimeout(() => setAttemptCount(attemptCount + 1), PRESENTATION_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [attemptCount, isPresented]);

  return (
    <Modal
      key={attemptCount}
      statusBarTranslucent
      navigationBarTranslucent
      {...props}
      onShow={() => setIsPresented(true)}
    />
  );
}

/** An edge-to-edge `Modal` that waits for those mounted before it, since iOS shows only one. */
export function QueuedModal(props: QueuedModalProps): ReactNode {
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

  return modalIds[0] === id && <RetryingModal {...props} />;
}
