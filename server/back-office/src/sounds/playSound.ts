interface Sound {
  waveform: OscillatorType;
  frequenciesHz: number[];
  noteSeconds: number;
}

const SOUNDS = {
  admit: { waveform: 'sine', frequenciesHz: [880, 1320], noteSeconds: 0.12 },
  refuse: { waveform: 'sawtooth', frequenciesHz: [196, 147], noteSeconds: 0.3 },
  warning: { waveform: 'triangle', frequenciesHz: [520, 520, 520], noteSeconds: 0.14 },
  chime: { waveform: 'sine', frequenciesHz: [784, 988, 1175], noteSeconds: 0.25 },
} satisfies Record<string, Sound>;

export type SoundName = keyof typeof SOUNDS;

const audioContext = new AudioContext();

// Browsers keep audio suspended until a user gesture, and suspend it again when the tablet sleeps.
for (const eventName of ['click', 'keydown']) {
  document.addEventListener(eventName, () => void audioContext.resume());
}

export function playSound(name: SoundName): void {
  if (audioContext.state !== 'running') return;
  const { waveform, frequenciesHz, noteSeconds } = SOUNDS[name];
  frequenciesHz.forEach((frequency, noteIndex) => {
    const startTime = audioContext.currentTime + noteIndex * noteSeconds;
    const oscillator = new OscillatorNode(audioContext, { type: waveform, frequency });
    const volume = new GainNode(audioContext);
    volume.gain.setValueAtTime(0.5, startTime);
    volume.gain.exponentialRampToValueAtTime(0.02, startTime + noteSeconds);
    oscillator.connect(volume).connect(audioContext.destination);
    oscillator.start(startTime);
    oscillator.stop(startTime + noteSeconds);
  });
}
