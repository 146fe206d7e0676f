import { useEffect } from "react";
import { create } from "zustand";

// A UK ring: two bursts of 400 and 450 Hz together.
const RING = { pitches: [400, 450], bursts: [0, 0.6], seconds: 0.4 };
const CHIME = { pitches: [880], bursts: [0, 0.25], seconds: 0.15 };
const ALARM = { pitches: [660, 990], bursts: [0, 0.3, 0.6], seconds: 0.2 };
const REPEAT_MILLIS = 3000;
const VOLUME = 0.12;
const FADE_SECONDS = 0.02;

/** Browsers keep a page silent until somebody has clicked or typed in it. */
export const useRingerStore = create(() => ({ canSound: false }));

let audio;

export function allowSound() {
  if (navigator.userActivation?.hasBeenActive === false) return;
  if (!audio) {
    audio = new AudioContext();
    audio.onstatechange = () => useRingerStore.setState({ canSound: audio.state === "running" });
    audio.onstatechange();
  }
  audio.resume();
}

function play({ pitches, bursts, seconds }) {
  if (audio?.state !== "running") return;
  for (const delay of bursts) {
    const [start, end] = [audio.currentTime + delay, audio.currentTime + delay + seconds];
    const level = new GainNode(audio, { gain: 0 });
    level.gain.setTargetAtTime(VOLUME, start, FADE_SECONDS / 3);
    level.gain.setTargetAtTime(0, end - FADE_SECONDS, FADE_SECONDS / 3);
    level.connect(audio.destination);
    for (const frequency of pitches) {
      const tone = new OscillatorNode(audio, { frequency });
      tone.connect(level);
      tone.start(start);
      tone.stop(end);
    }
  }
}

function useRepeatedSound(sound, isOn) {
  const canSound = useRingerStore((ringer) => ringer.canSound);
  useEffect(() => {
    if (!isOn || !canSound) return;
    play(sound);
    const timer = setInterval(play, REPEAT_MILLIS, sound);
    return () => clearInterval(timer);
  }, [sound, isOn, canSound]);
}

export function useRing(isOn) {
  useRepeatedSound(RING, isOn);
}

export function useAlarmSound(isOn) {
  useRepeatedSound(ALARM, isOn);
}

export function chime() {
  play(CHIME);
}
