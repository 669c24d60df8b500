import { createHash } from 'node:crypto';
import { clampValue, DAY_MS, type LocalDate } from '@rangeline/core';
import type { FakeSample } from './FakeService';

const HOUR_MS = DAY_MS / 24;

/** A deterministic number in [0, 1). */
function getNoise(date: LocalDate, seed: string): number {
  const digest = createHash('sha256').update(`${seed}:${date}`).digest();
  return digest.readUInt32BE() / 2 ** 32;
}

/** A cosine in [-1, 1]. With a period of 365.25 days, it peaks on January 1. */
function getWave(date: LocalDate, periodDays: number): number {
  return Math.cos((2 * Math.PI * Date.parse(date)) / (periodDays * DAY_MS));
}

function isWeekend(date: LocalDate): boolean {
  return [0, 6].includes(new Date(date).getUTCDay());
}

function createSample(
  recordedAt: string,
  value: number,
  decimals: number,
): FakeSample {
  return {
    externalId: recordedAt,
    value: Number(value.toFixed(decimals)),
    recordedAt,
  };
}

function formatInstant(date: LocalDate, hour: number): string {
  return new Date(Date.parse(date) + hour * HOUR_MS).toISOString();
}

/** One reading in the morning, on six days out of seven. */
function createReading(date: LocalDate, value: number): FakeSample[] {
  const recordedAt = formatInstant(date, 6.5 + getNoise(date, 'time') * 1.5);
  return getNoise(date, 'gap') < 1 / 7
    ? []
    : [createSample(recordedAt, value, 1)];
}

/** A date-only total that grows until its day is over. */
function createDailyTotal(
  date: LocalDate,
  now: Date,
  total: number,
  decimals: number,
): FakeSample[] {
  const elapsedHours = Math.ceil((now.getTime() - Date.parse(date)) / HOUR_MS);
  return [
    createSample(date, total * clampValue(elapsedHours / 24, 0, 1), decimals),
  ];
}

function getStepCount(date: LocalDate): number {
  const weekendSteps = isWeekend(date) ? getNoise(date, 'weekend') * 6000 : 0;
  return (
    5800 -
    900 * getWave(date, 365.25) +
    getNoise(date, 'steps') * 5200 +
    weekendSteps
  );
}

export function generateWeight(date: LocalDate): FakeSample[] {
  const trend = 4 * getWave(date, 730) + 0.8 * getWave(date, 47);
  return createReading(date, 165 + trend + getNoise(date, 'weight') * 1.2);
}

export function generateBodyFat(date: LocalDate): FakeSample[] {
  const trend = 1.4 * getWave(date, 730) + 0.2 * getWave(date, 47);
  return createReading(date, 19.6 + trend + getNoise(date, 'fat') * 0.5);
}

export function generateMuscleMass(date: LocalDate): FakeSample[] {
  const trend = -1.2 * getWave(date, 730);
  return createReading(date, 124 + trend + getNoise(date, 'muscle') * 0.7);
}

export function generateElectricity(date: LocalDate, now: Date): FakeSample[] {
  const baseLoad = (isWeekend(date) ? 8.6 : 7.2) + 2 * getWave(date, 365.25);
  return createDailyTotal(
    date,
    now,
    baseLoad + getNoise(date, 'electricity') * 2.5,
    2,
  );
}

export function generateWater(date: LocalDate, now: Date): FakeSample[] {
  const baseVolume = (isWeekend(date) ? 250 : 190) - 30 * getWave(date, 365.25);
  return createDailyTotal(
    date,
    now,
    baseVolume + getNoise(date, 'water') * 90,
    0,
  );
}

export function generateSavings(date: LocalDate): FakeSample[] {
  const [year, month, day] = date.split('-').map(Number);
  const depositCount = Math.max(0, (year - 2023) * 12 + month);
  const withdrawal = getNoise(date.slice(0, 7), 'withdrawal') * 400;
  return [
    createSample(date, 2400 + depositCount * 250 - withdrawal + day * 0.85, 2),
  ];
}

export function generateSpending(date: LocalDate): FakeSample[] {
  const paymentCount = Math.floor(getNoise(date, 'payments') * 4);
  return Array.from({ length: paymentCount }, (_, index) => {
    const hour = 8 + 4 * (index + getNoise(date, `time-${index}`));
    const amount = 3.5 + getNoise(date, `amount-${index}`) ** 3 * 85;
    return createSample(formatInstant(date, hour), amount, 2);
  });
}

export function generateSteps(date: LocalDate, now: Date): FakeSample[] {
  return createDailyTotal(date, now, getStepCount(date), 0);
}

export function generateDistance(date: LocalDate, now: Date): FakeSample[] {
  return createDailyTotal(date, now, getStepCount(date) / 2150, 2);
}

export function generateSleep(date: LocalDate): FakeSample[] {
  const baseMinutes = isWeekend(date) ? 430 : 385;
  return [createSample(date, baseMinutes + getNoise(date, 'sleep') * 95, 0)];
}
