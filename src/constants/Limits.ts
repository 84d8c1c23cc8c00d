export const Limits = {
  lineLength: 256,
  readingMm: 10_000,
  fieldLength: 200,
  notesLength: 10_000,
  samples: 1_000_000,
  decimals: 5,
  steps: 360,
  cranks: 20,
  pictureSide: 1600,
} as const;
