import type { Metric } from '@rangeline/core';
import type { IconName, Tone } from '../components/ui';
import type { PaletteColor } from '../theme';

export type SourceKind = Exclude<Metric['source'], 'manual'>;

/** What a new metric takes from its source. */
type SourceDefaults = Pick<
  Metric,
  'name' | 'unit' | 'decimals' | 'aggregation'
>;

/** A health type or a service's stream, from which a metric can import its values. */
export interface Source extends SourceDefaults {
  kind: SourceKind;
  /** Unique across both kinds. */
  sourceRef: string;
  /** The name of the service or of the health store. */
  originName: string;
  /** What one value of the source is, where its name does not say. */
  hint?: string;
  icon: IconName;
  color: PaletteColor;
  /** Absent when the good direction depends on the user. */
  higherIsBetter?: boolean;
  /** False while the source cannot deliver values, as when its service is disconnected. */
  isLinkable: boolean;
  /** Called once the editor has stored the link. */
  startImport(metricId: string): void;
}

/** Why the values of a linked metric are incomplete or may be out of date. */
export interface SourceNotice {
  tone: Tone;
  icon: IconName;
  /** One or two words, for a tile. */
  label: string;
  message: string;
  /** The repair. */
  action?: { label: string; onPress: () => void };
  /** From 0 to 1, while history is being imported. */
  progressFraction?: number;
}

export function isLinkedTo(
  metric: Pick<Metric, 'source' | 'sourceRef'>,
  source: Source,
): boolean {
  return metric.source === source.kind && metric.sourceRef === source.sourceRef;
}
