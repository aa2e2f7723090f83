module.exports = {
  launchImageLibraryAsync: async () => ({
    canceled: false,
    assets: [{ uri: 'file:///cache/library.jpg', width: 3000, height: 4000 }],
  }),
};
