import { configureGlobal } from 'fast-check';

const runCountOverride = process.env.PROPERTY_RUNS;

configureGlobal({ seed: Number(process.env.PROPERTY_SEED ?? 20270107), numRuns: Number(runCountOverride ?? 200) });
jest.setTimeout(runCountOverride ? 3_600_000 : 120_000);
