import { Asset } from "expo-asset";
import { invariant } from "es-toolkit";

import type { MusicName, QueueTrack } from "./listen-playback-service";

const musicAssetIds: Record<MusicName, number> = {
  morning: require("@/assets/music/morning.m4a"),
  stroll: require("@/assets/music/stroll.m4a"),
  night: require("@/assets/music/night.m4a"),
};

const silenceAssetIds: Record<number, number> = {
  1: require("@/assets/music/silence-1.wav"),
  2: require("@/assets/music/silence-2.wav"),
  3: require("@/assets/music/silence-3.wav"),
  4: require("@/assets/music/silence-4.wav"),
  5: require("@/assets/music/silence-5.wav"),
};

export function getMusicUri(music: MusicName): string {
  return getAssetUri(musicAssetIds[music]);
}

export function getTrackUri(track: QueueTrack): string {
  if ("uri" in track) return track.uri;
  const assetId = silenceAssetIds[track.silenceSeconds];
  invariant(assetId, `no bundled file has silenceSeconds ${track.silenceSeconds}`);
  return getAssetUri(assetId);
}

// AudioPlaylist.add passes its source to native code unresolved, so it cannot take an asset ID.
function getAssetUri(assetId: number): string {
  const asset = Asset.fromModule(assetId);
  return asset.localUri ?? asset.uri;
}
