import { randomUUID } from 'node:crypto';
import { DAY_MS, formatUtcDate } from '@rangeline/core';
import type { Clock } from '../../server/src/clock';
import type { FakeSample, FakeStream } from './FakeService';

interface FakeSamplePage {
  samples: FakeSample[];
  deletedIds: string[];
  nextPageToken?: string;
}

/** The samples of one fake provider, and the cursors that page through them. */
export class SampleStore {
  pageSize = 50;
  deletedIds: string[] = [];
  private readonly samplesByStreamKey = new Map<string, FakeSample[]>();
  private readonly remainingSamplesByPageToken = new Map<
    string,
    FakeSample[]
  >();

  constructor(private readonly clock: Clock) {}

  /** Each of `samples` hides the generated sample with the same `externalId`. */
  setSamples(streamKey: string, samples: FakeSample[]): void {
    this.samplesByStreamKey.set(streamKey, samples);
  }

  upsertSample(streamKey: string, sample: FakeSample): void {
    const otherSamples = (this.samplesByStreamKey.get(streamKey) ?? []).filter(
      ({ externalId }) => externalId !== sample.externalId,
    );
    this.setSamples(streamKey, [...otherSamples, sample]);
  }

  listSamples(
    stream: FakeStream,
    startMs: number,
    endMs: number,
  ): FakeSample[] {
    const nowMs = this.clock.getCurrentTime().getTime();
    const storedSamples = this.samplesByStreamKey.get(stream.key) ?? [];
    const storedIds = new Set(storedSamples.map(sample => sample.externalId));
    return this.generateSamples(stream, startMs, endMs)
      .filter(({ externalId }) => !storedIds.has(externalId))
      .concat(storedSamples)
      .filter(({ recordedAt }) => {
        // A sample with an invalid date is served as if it were recorded now.
        const recordedMs = Date.parse(recordedAt) || nowMs;
        return recordedMs >= startMs && recordedMs < endMs;
      });
  }

  createPage(samples: FakeSample[]): FakeSamplePage {
    const page = {
      samples: samples.slice(0, this.pageSize),
      deletedIds: this.deletedIds,
    };
    if (samples.length <= this.pageSize) {
      return page;
    }
    const nextPageToken = randomUUID();
    this.remainingSamplesByPageToken.set(
      nextPageToken,
      samples.slice(this.pageSize),
    );
    return { ...page, nextPageToken };
  }

  /** Returns undefined for a used or expired `pageToken`. */
  redeemPageToken(pageToken: string): FakeSamplePage | undefined {
    const samples = this.remainingSamplesByPageToken.get(pageToken);
    this.remainingSamplesByPageToken.delete(pageToken);
    return samples && this.createPage(samples);
  }

  expirePageTokens(): void {
    this.remainingSamplesByPageToken.clear();
  }

  private generateSamples(
    stream: FakeStream,
    startMs: number,
    endMs: number,
  ): FakeSample[] {
    const now = this.clock.getCurrentTime();
    const dayCount = Math.ceil((endMs - startMs) / DAY_MS) + 1;
    return Array.from({ length: dayCount }, (_, index) =>
      formatUtcDate(startMs + index * DAY_MS),
    )
      .flatMap(date => stream.generateSamples(date, now))
      .filter(({ recordedAt }) => Date.parse(recordedAt) <= now.getTime());
  }
}
