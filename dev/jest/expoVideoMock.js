import { EventEmitter, useEvent } from 'expo';
import { useState } from 'react';
import { View } from 'react-native';

class VideoPlayer extends EventEmitter {
  status = 'readyToPlay';
  playing = false;

  constructor(source) {
    super();
    this.source = source;
  }

  play() {
    this.playing = true;
    this.emit('playingChange', { isPlaying: true });
  }

  pause() {
    this.playing = false;
    this.emit('playingChange', { isPlaying: false });
  }
}

export const useVideoPlayer = (source, setUpPlayer) => {
  const [player] = useState(() => {
    const newPlayer = new VideoPlayer(source);
    setUpPlayer?.(newPlayer);
    return newPlayer;
  });
  return player;
};

/** Exposes the player's state as the props `source` and `isPlaying` of test id `video-view`. */
export const VideoView = ({ player, ...props }) => {
  const { isPlaying } = useEvent(player, 'playingChange', { isPlaying: player.playing });
  return <View testID="video-view" {...props} source={player.source} isPlaying={isPlaying} />;
};
