import type { LaunchedRuntime } from '../services/workflows/launch';
import { requiredContext } from './requiredContext';

export const [RuntimeProvider, useRuntime] = requiredContext<LaunchedRuntime>('The runtime');
