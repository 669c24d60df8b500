import { z } from 'zod';

export const PROVIDER_MODES = [
  'healthy',
  'slow',
  'stalled',
  'unavailable',
  'refusing',
  'rate-limited',
] as const;

export type ProviderMode = (typeof PROVIDER_MODES)[number];

/** An element of the response of `GET /dev/providers`. */
export interface ProviderControlState {
  id: string;
  name: string;
  mode: ProviderMode;
}

export const setModeRequestSchema = z.object({ mode: z.enum(PROVIDER_MODES) });

export const addSampleRequestSchema = z.object({
  streamKey: z.string().optional(),
  value: z.number().optional(),
});
