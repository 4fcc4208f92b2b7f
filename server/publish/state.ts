import type { SnapshotHeader, SnapshotRef } from '@/domain/snapshot';
import { closuresAfter } from '@/server/calendar';

import type { Source } from './source';

/** Two weeks of nights. Older snapshots are pruned. */
export const KEPT_RELEASES = 10;

export interface Release {
  header: SnapshotHeader;
  source: Source;
}

/** What is published and what is left to do. Every change to a snapshot header is one commit with this. */
export interface PublishingState {
  /** Only ever rises. */
  lastVersion: number;
  /** Oldest first. The last is live, and a rollback restores the one before it. */
  releases: Release[];
  withdrawnVersions: number[];
  /** What was rolled back since the last publication. */
  withheld: Source[];
  /** Dates whose unversioned documents, or the candles, may not match the releases yet. */
  unfinishedDates: string[];
  /** Versions whose packs and charts no release uses. */
  discarded: SnapshotRef[];
}

export const NOTHING_PUBLISHED: PublishingState = {
  lastVersion: 0,
  releases: [],
  withdrawnVersions: [],
  withheld: [],
  unfinishedDates: [],
  discarded: [],
};

export const liveHeader = (state: PublishingState): SnapshotHeader | undefined =>
  state.releases.at(-1)?.header;

export const isFinished = (state: PublishingState): boolean =>
  state.unfinishedDates.length + state.discarded.length === 0;

/** What belongs at `snapshots/{date}`: the header of that date's newest release. */
export function headersByDate(releases: Release[]): Map<string, SnapshotHeader> {
  return new Map(releases.map(({ header }) => [header.date, header]));
}

/** Swaps the releases, and notes the tidying that follows from it. */
function withReleases(state: PublishingState, releases: Release[], withdrawn: Release[]): PublishingState {
  const [before, after] = [headersByDate(state.releases), headersByDate(releases)];
  const changedDates = [...after.keys(), ...before.keys()].filter(
    (date) => before.get(date)?.version !== after.get(date)?.version,
  );
  const inUse = new Set(releases.map(({ header }) => header.version));
  return {
    ...state,
    releases,
    withdrawnVersions: [...state.withdrawnVersions, ...withdrawn.map(({ header }) => header.version)],
    unfinishedDates: [...new Set([...changedDates, ...state.unfinishedDates])],
    discarded: [...state.discarded, ...state.releases.map(({ header }) => header)]
      .filter(({ version }) => !inUse.has(version))
      .map(({ date, version }) => ({ date, version })),
  };
}

/** Takes the next version. It counts as discarded until it is released, so a killed run leaves no orphans. */
export function withDraft(state: PublishingState, date: string): PublishingState {
  const version = state.lastVersion + 1;
  return { ...state, lastVersion: version, discarded: [...state.discarded, { date, version }] };
}

/** Makes `release` live. A release whose date is no longer stored was misdated, and is withdrawn. */
export function withRelease(
  state: PublishingState,
  release: Release,
  storedDates: string[],
): PublishingState {
  const misdated = state.releases.filter(({ header }) => !storedDates.includes(header.date));
  const kept = state.releases.filter((other) => !misdated.includes(other));
  return { ...withReleases(state, [...kept, release].slice(-KEPT_RELEASES), misdated), withheld: [] };
}

export function withoutLiveRelease(state: PublishingState): PublishingState {
  const live = state.releases[state.releases.length - 1];
  return {
    ...withReleases(state, state.releases.slice(0, -1), [live]),
    withheld: [...state.withheld, live.source],
  };
}

/** Sets the two header fields that can change while a snapshot is live. */
export function withCurrentNotices(state: PublishingState, addedClosures: string[]): PublishingState {
  const live = state.releases.at(-1);
  if (!live) return state;
  const closures = closuresAfter(live.header.date, addedClosures);
  const header = { ...live.header, closures, withdrawnVersions: state.withdrawnVersions };
  return { ...state, releases: [...state.releases.slice(0, -1), { ...live, header }] };
}
