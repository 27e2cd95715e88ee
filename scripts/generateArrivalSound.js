/** Writes assets/sounds/arrival.wav: a rising three-note chime, played twice. */
const fs = require('node:fs');
const path = require('node:path');

const OUTPUT_PATH = path.join(__dirname, '../assets/sounds/arrival.wav');
const SAMPLE_RATE_HZ = 16_000;
const BYTES_PER_SAMPLE = 2;
const NOTE_SECONDS = 0.2;
const ATTACK_SECONDS = 0.005;
// High notes carry over an engine and suit a phone's speaker. 0 is a rest.
const NOTE_FREQUENCIES_HZ = [1319, 1568, 2093, 0, 1319, 1568, 2093];

function synthesizeNote(frequencyHz) {
  return Array.from({ length: NOTE_SECONDS * SAMPLE_RATE_HZ }, (_, index) => {
    const seconds = index / SAMPLE_RATE_HZ;
    const envelope = Math.min(1, seconds / ATTACK_SECONDS) * Math.sqrt(1 - seconds / NOTE_SECONDS);
    return Math.round(30_000 * envelope * Math.sin(2 * Math.PI * frequencyHz * seconds));
  });
}

function createWavHeader(dataByteCount) {
  const header = Buffer.alloc(44);
  header.write('RIFF', 0);
  header.writeUInt32LE(36 + dataByteCount, 4);
  header.write('WAVEfmt ', 8);
  header.writeUInt32LE(16, 16); // Format chunk size
  header.writeUInt16LE(1, 20); // PCM
  header.writeUInt16LE(1, 22); // Mono
  header.writeUInt32LE(SAMPLE_RATE_HZ, 24);
  header.writeUInt32LE(SAMPLE_RATE_HZ * BYTES_PER_SAMPLE, 28);
  header.writeUInt16LE(BYTES_PER_SAMPLE, 32);
  header.writeUInt16LE(BYTES_PER_SAMPLE * 8, 34);
  header.write('data', 36);
  header.writeUInt32LE(dataByteCount, 40);
  return header;
}

const data = Buffer.from(Int16Array.from(NOTE_FREQUENCIES_HZ.flatMap(synthesizeNote)).buffer);
fs.writeFileSync(OUTPUT_PATH, Buffer.concat([createWavHeader(data.length), data]));
