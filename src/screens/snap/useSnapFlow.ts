import type { ProductSuggestion } from '@snaptill/domain';
import { useEffect, useRef, useState } from 'react';

import { showErrorToast } from '../../components/ui';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useSession } from '../../hooks/useSession';

/** A photo that was taken: it is being recognized, or `failure` says why it was not. */
export interface Capture {
  previewUri: string;
  failure?: { error: unknown };
}

export interface SnapFlow {
  /** Undefined while the seller is at the camera. */
  capture: Capture | undefined;
  submitPicture(pictureUri: string): Promise<void>;
  retryRecognition(): void;
  retake(): void;
  /** Opens the form with the photo, if there is one. */
  addManually(): void;
}

/** Takes a picture through storage and recognition to the product form. */
export function useSnapFlow(): SnapFlow {
  const { uid, services, recognizer, photoCleaner } = useSession();
  const navigation = useAppNavigation();
  const [capture, setCapture] = useState<Capture>();
  /** The stored photo, until it is released or the form takes it over. */
  const photoPathRef = useRef<string>(undefined);
  const isMountedRef = useRef(false);

  useEffect(() => {
    isMountedRef.current = true;
    return () => {
      isMountedRef.current = false;
      photoCleaner.releasePhoto(photoPathRef.current);
    };
  }, [photoCleaner]);

  function openForm(suggestion?: ProductSuggestion): void {
    const photoPath = photoPathRef.current;
    photoPathRef.current = undefined;
    navigation.replace('ProductForm', { snap: photoPath ? { photoPath, suggestion } : undefined });
  }

  async function recognize(previewUri: string, photoPath: string): Promise<void> {
    setCapture({ previewUri });
    try {
      const suggestion = await recognizer.recognizePhoto(photoPath);
      if (isMountedRef.current) openForm(suggestion);
    } catch (error) {
      setCapture({ previewUri, failure: { error } });
    }
  }

  async function submitPicture(pictureUri: string): Promise<void> {
    setCapture({ previewUri: pictureUri });
    try {
      const photoPath = await services.photos.savePhoto(uid, pictureUri);
      if (!isMountedRef.current) return photoCleaner.releasePhoto(photoPath);
      photoPathRef.current = photoPath;
      await recognize(pictureUri, photoPath);
    } catch (error) {
      showErrorToast(error);
      setCapture(undefined);
    }
  }

  return {
    capture,
    submitPicture,
    retryRecognition() {
      if (capture && photoPathRef.current) void recognize(capture.previewUri, photoPathRef.current);
    },
    retake() {
      photoCleaner.releasePhoto(photoPathRef.current);
      photoPathRef.current = undefined;
      setCapture(undefined);
    },
    addManually: () => openForm(),
  };
}
