import type { LocalDate } from '@rangeline/core';
import type {
  ProviderDefinition,
  StreamDefinition,
} from '../../server/src/connections/providers/ProviderAdapter';

export interface FakeSample {
  externalId: string;
  value: number | null;
  /** An instant or a date. */
  recordedAt: string;
}

export interface FakeStream extends StreamDefinition {
  /** Shown on the consent page. */
  description: string;
  /** Returns the same samples for the same `date`, once that day is over. */
  generateSamples: (date: LocalDate, now: Date) => FakeSample[];
}

export interface FakeService extends Omit<ProviderDefinition, 'oauth'> {
  streams: FakeStream[];
  /** The consent page's colors, and its logo as an SVG path in a 24 × 24 box. */
  brand: { lightColor: string; darkColor: string; logoPath: string };
}
