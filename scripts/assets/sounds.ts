import type { OutputFile } from '@/scripts/assets/output';
import { encodeWav, sampleRate } from '@/scripts/assets/wav';

/** Times are in seconds. `decay` is the time in which a tone falls to about a third. */
type Overtone = { ratio: number; gain: number; decay: number };
type Voice = { attack: number; overtones: Overtone[] };
type Note = { hertz: number; start: number };
type Sound = { voice: Voice; notes: Note[]; length: number; peak: number };

const pitch = { E4: 329.63, G4: 392, C5: 523.25, E5: 659.26, G5: 783.99, C6: 1046.5 } as const;
const fadeOut = 0.12;

/** A marimba's bar rings two octaves above its note, and that overtone dies first. */
const marimba: Voice = {
  attack: 0.004,
  overtones: [
    { ratio: 1, gain: 1, decay: 0.14 },
    { ratio: 2, gain: 0.12, decay: 0.09 },
    { ratio: 4, gain: 0.3, decay: 0.035 },
  ],
};

const felt: Voice = {
  attack: 0.025,
  overtones: [
    { ratio: 1, gain: 1, decay: 0.11 },
    // Phone speakers barely play the low note itself.
    { ratio: 2, gain: 0.3, decay: 0.08 },
  ],
};

const bell: Voice = {
  attack: 0.008,
  overtones: [
    { ratio: 1, gain: 1, decay: 0.22 },
    { ratio: 2, gain: 0.4, decay: 0.16 },
    { ratio: 3, gain: 0.2, decay: 0.1 },
    { ratio: 4, gain: 0.12, decay: 0.05 },
  ],
};

function at(start: number, ...chord: number[]): Note[] {
  return chord.map((hertz) => ({ hertz, start }));
}

const sounds: Record<string, Sound> = {
  right: { voice: marimba, notes: [at(0, pitch.G5), at(0.1, pitch.C6)].flat(), length: 0.55, peak: 0.7 },
  wrong: { voice: felt, notes: [at(0, pitch.G4), at(0.15, pitch.E4)].flat(), length: 0.55, peak: 0.4 },
  'level-up': {
    voice: bell,
    notes: [
      at(0, pitch.G4),
      at(0.11, pitch.C5),
      at(0.22, pitch.E5),
      at(0.33, pitch.E5, pitch.G5),
      at(0.55, pitch.E5),
      at(0.66, pitch.C5, pitch.G5, pitch.C6),
    ].flat(),
    length: 1.4,
    peak: 0.8,
  },
};

/** Rises smoothly from 0 to 1. A sound that starts or stops abruptly clicks. */
function ramp(progress: number): number {
  return Math.sin((Math.min(Math.max(progress, 0), 1) * Math.PI) / 2) ** 2;
}

function tone({ attack, overtones }: Voice, hertz: number, age: number): number {
  if (age <= 0) return 0;
  const wave = overtones.reduce(
    (sum, { ratio, gain, decay }) => sum + gain * Math.exp(-age / decay) * Math.sin(2 * Math.PI * hertz * ratio * age),
    0,
  );
  return wave * ramp(age / attack);
}

function synthesize({ voice, notes, length, peak }: Sound): number[] {
  const samples = Array.from({ length: Math.round(length * sampleRate) }, (_, index) => {
    const time = index / sampleRate;
    const mix = notes.reduce((sum, { hertz, start }) => sum + tone(voice, hertz, time - start), 0);
    return mix * ramp((length - time) / fadeOut);
  });
  const loudest = samples.reduce((most, sample) => Math.max(most, Math.abs(sample)), 0);
  return samples.map((sample) => (sample * peak) / loudest);
}

export function buildSounds(): OutputFile[] {
  return Object.entries(sounds).map(([name, sound]) => ({
    name: `${name}.wav`,
    content: encodeWav(synthesize(sound)),
  }));
}
