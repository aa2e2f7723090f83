const { configure } = require('@testing-library/react-native');

// Queries wait on the emulators, whose first response from a function can take several seconds.
configure({ asyncUtilTimeout: 20_000 });
