import { invariant } from "es-toolkit";

import type {
  ListenPlaybackService,
  ListenPlayerOptions,
  QueueTrack,
} from "@/services/listen-playback/listen-playback-service";

interface FakePlayerState extends ListenPlayerOptions {
  tracks: QueueTrack[];
  trackIndex: number;
  isPlaying: boolean;
}

export function createFakeListenPlayback() {
  const openPlayers = new Set<FakePlayerState>();

  const service: ListenPlaybackService = {
    async openPlayer(options) {
      const player: FakePlayerState = { ...options, tracks: [], trackIndex: 0, isPlaying: false };
      openPlayers.add(player);
      return {
        addTracks: (tracks) => player.tracks.push(...tracks),
        clearQueue: () => Object.assign(player, { tracks: [], trackIndex: 0 }),
        skipForward: (trackIndex) => (player.trackIndex = trackIndex),
        play: () => (player.isPlaying = true),
        pause: () => (player.isPlaying = false),
        setMusic: (music) => (player.music = music),
        setMusicVolume: (volume) => (player.musicVolume = volume),
        setMetadata: (metadata) => (player.metadata = metadata),
        release: () => openPlayers.delete(player),
      };
    },
  };

  function getPlayer(): FakePlayerState {
    const [player] = openPlayers;
    invariant(player && openPlayers.size === 1, `expected 1 open player, found ${openPlayers.size}`);
    return player;
  }

  return {
    ...service,
    getPlayer,
    countOpenPlayers: () => openPlayers.size,
    finishQueue: () => getPlayer().onQueueEnd(getPlayer().tracks.length - 1),
  };
}
