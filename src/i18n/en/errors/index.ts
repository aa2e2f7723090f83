import type { ErrorCode } from '../../../services/AppError';
import { accountErrors } from './account';
import { saleErrors } from './sales';
import { syncErrors } from './sync';

export const errors: Record<ErrorCode, string> = {
  ...accountErrors,
  ...saleErrors,
  ...syncErrors,
  offline: "You're offline",
  unauthenticated: 'Your session has ended. Sign out, then sign in again.',
  invalid_request: "The server couldn't accept this. Update the app and try again.",
  not_found: "We couldn't find this any more.",
  sign_in_failed: "We couldn't sign you in. Check your connection and try again.",
  sign_in_cancelled: 'Sign-in was cancelled before it finished.',
  photo_failed: "Couldn't save that photo. Try again, or free up some storage.",
  billing_unavailable: "Purchases aren't available in this version of Snaptill.",
  file_unreadable: "Couldn't open that file. Save it to this phone and try again.",
  share_failed: "Couldn't open the share sheet. Try again.",
  unknown: 'Something went wrong. Try again.',
};
