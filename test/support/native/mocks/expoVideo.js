const { createElement, useEffect, useState } = require('react');
const { View } = require('react-native');

const listeners = new Set();

/** What a test controls the mocked video player with. */
const fakeVideo = {
  /** Emits an event of the mounted player, such as `playToEnd`. Call it inside `act`. */
  emit(eventName, payload) {
    const matches = [...listeners].filter((entry) => entry.eventName === eventName);
    if (matches.length === 0) throw new Error(`no player listens to eventName ${eventName}`);
    matches.forEach(({ listener }) => listener(payload));
  },
};

function addListener(eventName, listener) {
  const entry = { eventName, listener };
  listeners.add(entry);
  return { remove: () => listeners.delete(entry) };
}

function useVideoPlayer(source, setUp) {
  const [player] = useState(() => {
    const newPlayer = { source, addListener, play() {} };
    setUp?.(newPlayer);
    return newPlayer;
  });
  // Advances the position, as a playing video does, so that a slow test is not taken for a stall.
  useEffect(() => {
    let currentTime = 0;
    const timer = setInterval(
      () => fakeVideo.emit('timeUpdate', { currentTime: ++currentTime }),
      1000,
    );
    return () => clearInterval(timer);
  }, []);
  return player;
}

function VideoView() {
  return createElement(View, { testID: 'video' });
}

module.exports = { fakeVideo, useVideoPlayer, VideoView };
