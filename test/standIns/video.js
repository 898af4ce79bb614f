import { readFileSync } from 'node:fs';
import { createElement, useState } from 'react';
import { pathOf } from './uris';

/** It loads a moment after it is made, and takes any file with an "ftyp" box for ten seconds of video. */
class VideoPlayer {
  status = 'loading';
  duration = 0;
  currentTime = 0;
  availableVideoTracks = [];
  listeners = new Set();

  constructor(uri) {
    const isVideo = readFileSync(pathOf(uri)).includes('ftyp');
    setImmediate(() => {
      Object.assign(
        this,
        isVideo ? { status: 'readyToPlay', duration: 10, availableVideoTracks: [{}] } : { status: 'error' },
      );
      if (isVideo) this.emit('sourceLoad', this);
      this.emit('statusChange', this);
    });
  }

  addListener(name, callback) {
    const listener = { name, callback };
    this.listeners.add(listener);
    return { remove: () => void this.listeners.delete(listener) };
  }

  emit(name, event) {
    for (const listener of this.listeners) if (listener.name === name) listener.callback(event);
  }

  play() {
    this.emit('playingChange', { isPlaying: true });
  }

  pause() {
    this.emit('playingChange', { isPlaying: false });
  }

  async generateThumbnailsAsync(times) {
    return this.status === 'readyToPlay' ? times.map(() => ({ isFrame: true, release() {} })) : [];
  }

  release() {
    this.listeners.clear();
  }
}

export const createVideoPlayer = (uri) => new VideoPlayer(uri);

export function useVideoPlayer(uri, setUp) {
  const [player] = useState(() => createVideoPlayer(uri));
  setUp(player);
  return player;
}

export const VideoView = (props) => createElement('VideoView', { testID: 'video', ...props });
