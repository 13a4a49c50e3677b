import { FieldPath, FieldValue } from 'firebase-admin/firestore';

const BAND_WIDTH_XP = 200;

/** Has two levels, so that an exact rank needs only the bands and the buckets of one band. */
export interface XpHistogram {
  /** The number of people by band index. */
  bands: Record<string, number>;
  /** The number of people by exact XP. Absent if a field mask matched no bucket. */
  buckets?: Record<string, number>;
}

export function getBandIndex(xp: number): number {
  return Math.floor(xp / BAND_WIDTH_XP);
}

function buildIncrements(oldKey: number | null, newKey: number | null) {
  const keys = [oldKey, newKey].filter((key) => key !== null);
  return Object.fromEntries(
    keys.map((key) => [key, FieldValue.increment(Number(key === newKey) - Number(key === oldKey))]),
  );
}

/** The increments that move one person from `oldXp` to `newXp`. Null stands for not counted. */
export function buildHistogramChanges(oldXp: number | null, newXp: number | null) {
  const toBandIndex = (xp: number | null) => (xp === null ? null : getBandIndex(xp));
  return {
    bands: buildIncrements(toBandIndex(oldXp), toBandIndex(newXp)),
    buckets: buildIncrements(oldXp, newXp),
  };
}

function listHigherXpInBand(xp: number): number[] {
  const length = (getBandIndex(xp) + 1) * BAND_WIDTH_XP - xp - 1;
  return Array.from({ length }, (_, index) => xp + index + 1);
}

/** The fields that `countPeopleAbove` reads for `xp`. */
export function getHistogramFieldMask(xp: number): FieldPath[] {
  const bucketPaths = listHigherXpInBand(xp).map((key) => new FieldPath('buckets', String(key)));
  return [new FieldPath('bands'), ...bucketPaths];
}

export function countPeopleAbove(histograms: XpHistogram[], xp: number): number {
  const personCounts = histograms.flatMap(({ bands, buckets }) => [
    ...Object.entries(bands)
      .filter(([bandIndex]) => Number(bandIndex) > getBandIndex(xp))
      .map(([, personCount]) => personCount),
    ...listHigherXpInBand(xp).map((key) => buckets?.[key] ?? 0),
  ]);
  return personCounts.reduce((total, personCount) => total + personCount, 0);
}
