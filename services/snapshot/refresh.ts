import { create } from 'zustand';

import {
  isDelayed,
  refreshStep,
  type RefreshTrigger,
  type SearchIndex,
  type SnapshotHeader,
} from '@/domain/snapshot';
import { changePrefs, prefsStore } from '@/services/prefs';

import { downloadHeader } from './download';
import { packRead, readCache, repeatFailedReads } from './reads';
import { cachedHeader, cacheSnapshot } from './snapshotCache';

export interface HeldSnapshot {
  header: SnapshotHeader;
  index: SearchIndex;
}

type SnapshotProblem = 'offline' | 'unpublished' | 'outdatedApp' | 'delayed';

interface SnapshotState {
  /** The one snapshot that every screen shows. */
  held: HeldSnapshot | null;
  /** Whether to offer the user a newer one. */
  newerAvailable: boolean;
  problem: SnapshotProblem | null;
}

export const useSnapshotState = create<SnapshotState>(() => ({
  held: null,
  newerAvailable: false,
  problem: null,
}));
const { getState, setState } = useSnapshotState;

/** The version whose packs were all validated and cached since launch. */
let securedVersion: number | undefined;

async function hold(header: SnapshotHeader): Promise<void> {
  const { content: index } = await readCache.fetchQuery(packRead(header, 'search'));
  if (getState().held?.index !== index) setState({ held: { header, index }, newerAvailable: false });
  await prefsStore.loaded;
  if (prefsStore.getState().lastSnapshotDate !== header.date) changePrefs({ lastSnapshotDate: header.date });
}

/** With nothing on screen, search starts on the first pack. Otherwise only a whole snapshot replaces the old. */
async function load(header: SnapshotHeader): Promise<void> {
  if (!getState().held) await hold(header);
  const packs = await Promise.all([
    readCache.fetchQuery(packRead(header, 'search')),
    readCache.fetchQuery(packRead(header, 'overview')),
    readCache.fetchQuery(packRead(header, 'thumbnails')),
  ]);
  await hold(header);
  try {
    const [search, overview, thumbnails] = packs.map((pack) => pack.json);
    const isCached =
      (await cachedHeader())?.version === header.version && !packs.some((pack) => pack.downloaded);
    if (!isCached) await cacheSnapshot(header, { search, overview, thumbnails });
    securedVersion = header.version;
  } catch {
    // A full disk: the snapshot works until the app closes, and the next check tries to store it again.
  }
}

/** `accepted` is the user's yes to the offer of newer data. */
type Trigger = RefreshTrigger | 'accepted';

async function check(trigger: Trigger): Promise<SnapshotProblem | null> {
  const latest = await downloadHeader();
  if (typeof latest === 'string') {
    setState({ newerAvailable: false });
    return latest;
  }
  const { held } = getState();
  const step =
    !held || trigger === 'accepted' ? 'replace' : refreshStep(held.header, latest, trigger, Date.now());
  const needsRepair = held?.header.version === latest.version && securedVersion !== latest.version;
  if (step === 'replace' || needsRepair) await load(latest);
  setState({ newerAvailable: step === 'prompt' });
  repeatFailedReads();
  return isDelayed(latest, Date.now()) ? 'delayed' : null;
}

/** Whatever may change the snapshot on screen takes its turn, so that an older one never lands on a newer. */
let lastTurn = Promise.resolve();
const inTurn = (work: () => Promise<void>): Promise<void> => (lastTurn = lastTurn.then(work));

let isChecking = false;

/**
 * Asks the server for its latest snapshot and acts on the answer. Any failed, refused, invalid or timed-out read
 * counts as being offline.
 */
export function refreshSnapshot(trigger: Trigger): Promise<void> {
  if (trigger === 'foreground' && isChecking) return lastTurn;
  return inTurn(async () => {
    isChecking = true;
    const problem = await check(trigger).catch(() => 'offline' as const);
    isChecking = false;
    setState({ problem });
  });
}

/** Shows the cached snapshot at once, if it is whole, and then checks for a newer one. */
export function openSnapshot(): Promise<void> {
  void inTurn(async () => {
    const header = await cachedHeader();
    if (header) await hold(header).catch(() => undefined);
  });
  return refreshSnapshot('launch');
}
