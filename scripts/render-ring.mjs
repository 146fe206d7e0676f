// Writes the sound that a new job rings with. Android fixes a channel's sound by name, so keep the file's.
import { writeFileSync } from "node:fs";
import path from "node:path";

const SAMPLE_RATE = 8000;
// iOS plays its default sound in place of one that lasts 30 seconds or more.
const SECONDS = 24;
const PHRASE_SECONDS = 1.5;
const NOTE_SECONDS = 0.125;
// A rising A major chord, twice. A phone's small speaker is loudest in this range.
const NOTES_HERTZ = [880, 1109, 1319, 1760, 880, 1109, 1319, 1760];

function levelAt(seconds) {
  const hertz = NOTES_HERTZ[Math.floor(seconds / NOTE_SECONDS)] ?? 0;
  const intoNote = seconds % NOTE_SECONDS;
  // Each note fades in and out, or the speaker would click.
  const envelope = Math.min(1, intoNote / 0.005, (NOTE_SECONDS - intoNote) / 0.03);
  const angle = 2 * Math.PI * hertz * intoNote;
  return envelope * (0.8 * Math.sin(angle) + 0.3 * Math.sin(2 * angle));
}

function chunk(name, ...parts) {
  const body = Buffer.concat(parts);
  const header = Buffer.alloc(8, name);
  header.writeUInt32LE(body.length, 4);
  return Buffer.concat([header, body]);
}

function monoPcmFormat() {
  const format = Buffer.alloc(16);
  format.writeUInt16LE(1, 0);
  format.writeUInt16LE(1, 2);
  format.writeUInt32LE(SAMPLE_RATE, 4);
  format.writeUInt32LE(SAMPLE_RATE * 2, 8);
  format.writeUInt16LE(2, 12);
  format.writeUInt16LE(16, 14);
  return format;
}

const phrase = Buffer.alloc(PHRASE_SECONDS * SAMPLE_RATE * 2);
for (let sample = 0; sample < phrase.length / 2; sample += 1)
  phrase.writeInt16LE(Math.round(levelAt(sample / SAMPLE_RATE) * 0x7fff), sample * 2);
const samples = Buffer.alloc(SECONDS * SAMPLE_RATE * 2, phrase);

writeFileSync(
  path.resolve(import.meta.dirname, "../mobile/assets/new_job.wav"),
  chunk("RIFF", Buffer.from("WAVE"), chunk("fmt ", monoPcmFormat()), chunk("data", samples)),
);
