import { terminalSchema, type Terminal } from '@snaptill/domain';
import { collection, onSnapshot, query, where } from 'firebase/firestore';

import type { FirebaseClient } from '../firebase/FirebaseClient';
import { keepSubscribed } from '../firebase/keepSubscribed';

/** Reports the seller's paired terminal as the server has it. Cached snapshots are ignored. */
export function subscribeToPairedTerminal(
  { firestore }: FirebaseClient,
  uid: string,
  listener: (terminal: Terminal | undefined) => void,
): () => void {
  return keepSubscribed(({ handleError }) =>
    onSnapshot(
      query(collection(firestore, 'terminals'), where('ownerId', '==', uid)),
      { includeMetadataChanges: true },
      ({ docs, metadata }) => {
        if (!metadata.fromCache) listener(terminalSchema.safeParse(docs[0]?.data()).data);
      },
      handleError,
    ),
  );
}
