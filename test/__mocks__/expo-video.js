// expo-video as its phone halves behave: a released player throws when used, time is reported on a timer whether or
// not it moves, and a stalled stream raises no error.
import { createElement, PureComponent, useEffect, useState } from "react";
import { View } from "react-native";

const alive = new Set();
const views = new Map();

/** The players that are not released, oldest first. */
export const livePlayers = () => [...alive];

function createPlayer(source) {
  const listeners = new Set();
  const emit = (name, event) => [...listeners].forEach((entry) => entry.name === name && entry.listener(event));
  let clock;
  let isFlowing = false;
  let hasFrame = false;

  const fields = {
    source,
    muted: false,
    playing: false,
    isLive: false,
    currentTime: 0,
    status: "loading",
    play: () => void (fields.playing = true),
    pause: () => void (fields.playing = false),
    addListener(name, listener) {
      const entry = { name, listener };
      listeners.add(entry);
      return { remove: () => listeners.delete(entry) };
    },
    set timeUpdateEventInterval(seconds) {
      clearInterval(clock);
      if (seconds <= 0) return;
      clock = setInterval(() => {
        if (isFlowing && fields.playing) fields.currentTime += seconds;
        emit("timeUpdate", { currentTime: fields.currentTime });
      }, seconds * 1000);
    },
    release() {
      clearInterval(clock);
      alive.delete(player);
    },

    // What the camera does, for tests to call.
    stream: {
      flow({ isLive = true } = {}) {
        Object.assign(fields, { isLive, status: "readyToPlay" });
        isFlowing = true;
        emit("statusChange", { status: "readyToPlay" });
        if (!hasFrame) views.get(player)?.props.onFirstFrameRender?.();
        hasFrame = true;
      },
      freeze() {
        isFlowing = false;
        emit("statusChange", { status: (fields.status = "loading") });
      },
      fail() {
        isFlowing = false;
        emit("statusChange", { status: (fields.status = "error"), error: { message: "Source error" } });
      },
    },
  };

  const refuseReleased = (name) => {
    if (name in fields && !alive.has(player)) throw new Error("Cannot use shared object that was already released");
  };
  const player = new Proxy(fields, {
    get: (target, name) => (refuseReleased(name), target[name]),
    set: (target, name, value) => (refuseReleased(name), Reflect.set(target, name, value)),
  });
  alive.add(player);
  return player;
}

export function useVideoPlayer(source, setup) {
  const [player] = useState(() => {
    const created = createPlayer(source);
    setup?.(created);
    return created;
  });
  useEffect(() => () => player.release(), [player]);
  return player;
}

export class VideoView extends PureComponent {
  componentDidMount() {
    views.set(this.props.player, this);
  }

  componentWillUnmount() {
    views.delete(this.props.player);
  }

  render() {
    return createElement(View, { testID: "video-view", style: this.props.style });
  }
}
