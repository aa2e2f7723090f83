// The Firestore emulator sometimes corrupts a gRPC frame, after which a listener delivers nothing
// and reports no error (https://github.com/firebase/firebase-tools/issues/8654). A failed attempt
// is logged, so a test that needs its retry often still shows up.
jest.retryTimes(2, { logErrorsBeforeRetry: true });
