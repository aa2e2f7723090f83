const listeners = [];

/** Android's BackHandler: the newest listener that returns true consumes the press. */
module.exports = {
  __esModule: true,
  default: {
    addEventListener(_eventName, listener) {
      listeners.push(listener);
      return {
        remove: () =>
          listeners.includes(listener) && listeners.splice(listeners.indexOf(listener), 1),
      };
    },
    exitApp: jest.fn(),
    mockPressBack: () => void listeners.findLast((listener) => listener()),
  },
};
