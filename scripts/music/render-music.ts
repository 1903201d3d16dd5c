// Renders assets/music: npm run render:music
// Needs fluidsynth with FluidR3 GM as its default soundfont, sox and ffmpeg.
import { spawnSync } from "node:child_process";
import { mkdtempSync, rmSync, statSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import { join, resolve } from "node:path";

import { invariant, mapValues, range, round } from "es-toolkit";

import { MAX_SILENCE_SECONDS } from "@/services/listen-playback/listen-playback-service";

import { encodeMidi, parseBars } from "./sequence-score";
import { scores, type Score } from "./scores";

const SAMPLE_RATE = 44_100;
const AAC_FRAME_SAMPLE_COUNT = 1024;
/** The encoder's delay and one frame of preceding audio, which the file's edit list tells players to skip. */
const SKIPPED_FRAME_COUNT = 2;
/** Word audio measures -24 to -17 LUFS. */
const TARGET_LUFS = -30;

const outputDirectory = resolve("assets/music");
const temporaryDirectory = mkdtempSync(join(tmpdir(), "dilo-music-"));

/** Runs `commandLine` followed by `paths` in temporaryDirectory, and returns its standard error. */
function runCommand(commandLine: string, ...paths: string[]): string {
  const [program = "", ...options] = commandLine.split(" ");
  const result = spawnSync(program, [...options, ...paths], { cwd: temporaryDirectory, encoding: "utf8" });
  invariant(result.status === 0, `${commandLine} failed: ${result.error?.message ?? result.stderr}`);
  return result.stderr;
}

function measureLoudness(path: string): number {
  const report = runCommand("ffmpeg -nostats -af ebur128 -f null - -i", path);
  return Number(/Integrated loudness:\s+I:\s+(\S+)/.exec(report)?.[1]);
}

function renderLoop(score: Score, name: string) {
  const outputPath = join(outputDirectory, `${name}.m4a`);
  const beatCount = parseBars(score.chords).length * score.beatsPerBar;
  // The tempo is rounded to a whole number of AAC frames, because the encoder pads a partial frame with silence.
  const frameCount = Math.round(((beatCount * 60) / score.beatsPerMinute) * (SAMPLE_RATE / AAC_FRAME_SAMPLE_COUNT));
  const sampleCount = frameCount * AAC_FRAME_SAMPLE_COUNT;
  const seconds = sampleCount / SAMPLE_RATE;

  writeFileSync(join(temporaryDirectory, "score.mid"), encodeMidi(score, seconds / beatCount));
  runCommand(`fluidsynth -ni -g 1 -r ${SAMPLE_RATE} -O float -o synth.reverb.room-size=0.8 -F score.wav score.mid`);
  // The decay after the last bar is mixed into the first, so that the end continues into the start.
  runCommand(`sox score.wav tail.wav trim ${sampleCount}s`);
  runCommand(`sox -m -v 1 score.wav -v 1 tail.wav loop.wav trim 0 ${sampleCount}s`);
  const gainDb = TARGET_LUFS - measureLoudness("loop.wav");
  // An AAC frame overlaps its neighbors. The encoder gets the audio around both ends, or the seam would click.
  runCommand(`sox loop.wav extended.wav gain ${gainDb} repeat 2 trim ${sampleCount - AAC_FRAME_SAMPLE_COUNT}s`);
  const trimOptions = `-af asetpts=PTS-${AAC_FRAME_SAMPLE_COUNT} -frames:a ${frameCount + SKIPPED_FRAME_COUNT}`;
  const formatOptions = `-b:a 112k -movie_timescale ${SAMPLE_RATE} -movflags +faststart -bitexact`;
  runCommand(`ffmpeg -y -i extended.wav ${trimOptions} ${formatOptions}`, outputPath);
  return { seconds: round(seconds, 1), byteCount: statSync(outputPath).size, lufs: measureLoudness(outputPath) };
}

function renderSilence(seconds: number) {
  const outputPath = join(outputDirectory, `silence-${seconds}.wav`);
  runCommand(`ffmpeg -y -f lavfi -i anullsrc=r=8000:cl=mono -t ${seconds} -bitexact`, outputPath);
}

try {
  console.table(mapValues(scores, renderLoop));
  range(1, MAX_SILENCE_SECONDS + 1).forEach(renderSilence);
} finally {
  rmSync(temporaryDirectory, { recursive: true });
}
