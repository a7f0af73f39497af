import { createStore, type StoreApi } from 'zustand/vanilla';
import { DomainError } from '@/domain/common/domain-error';
import { isWaiting, type OutboxEntry, type Refusal } from './outbox-entry';

/** The part of AsyncStorage that the outbox uses. */
export interface EntryStorage {
  getAllKeys: () => Promise<readonly string[]>;
  multiGet: (keys: string[]) => Promise<readonly (readonly [string, string | null])[]>;
  multiSet: (pairs: [string, string][]) => Promise<void>;
  multiRemove: (keys: string[]) => Promise<void>;
}

export interface OutboxState {
  /** In the order in which they were queued. */
  entries: OutboxEntry[];
  /** True from a failed send until the server next answers. */
  hasSendFailed: boolean;
}

/**
 * One account's entries, in memory and in storage. Each entry has its own key, so a tap writes
 * only its own entry and no value nears Android's 2 MB row limit.
 */
export class OutboxStore {
  readonly state: StoreApi<OutboxState> = createStore<OutboxState>(() => ({
    entries: [],
    hasSendFailed: false,
  }));
  private readonly keyPrefix: string;
  private readonly storage: EntryStorage;
  private readonly reportError: (error: unknown) => void;
  private lastOperation: Promise<unknown>;
  private lastSequence = 0;

  constructor(uid: string, storage: EntryStorage, reportError: (error: unknown) => void) {
    this.keyPrefix = `outbox.${uid}.`;
    this.storage = storage;
    this.reportError = reportError;
    this.lastOperation = this.restoreEntries().catch(reportError);
  }

  getEntries(): OutboxEntry[] {
    return this.state.getState().entries;
  }

  takeSequence(): number {
    return ++this.lastSequence;
  }

  /** Runs `operation` after the restore and all earlier operations. Every write goes through it. */
  runExclusive<T>(operation: () => T | Promise<T>): Promise<T> {
    const result = this.lastOperation.then(operation);
    this.lastOperation = result.catch(() => {});
    return result;
  }

  /** Adds or replaces `entries`. If the device cannot store them, it throws and shows none of them. */
  async saveEntries(entries: OutboxEntry[]): Promise<void> {
    if (entries.length === 0) return;
    try {
      await this.writeEntries(entries);
    } catch {
      // multiSet is not atomic on every platform.
      const knownIds = new Set(this.getEntries().map(({ id }) => id));
      await this.deleteKeys(entries.filter(({ id }) => !knownIds.has(id)));
      throw new DomainError('fitter.errors.storageFull');
    }
    this.replaceEntries(entries, entries);
  }

  /** A refusal that cannot be stored is still shown: after a restart the server repeats it. */
  async refuseEntry(entry: OutboxEntry, { code, params }: Refusal): Promise<void> {
    const refusedEntry = { ...entry, refusal: { code, params } };
    await this.writeEntries([refusedEntry]).catch(this.reportError);
    this.replaceEntries([entry], [refusedEntry]);
  }

  async removeEntries(entries: OutboxEntry[]): Promise<void> {
    if (entries.length === 0) return;
    await this.deleteKeys(entries);
    this.replaceEntries(entries, []);
  }

  private async restoreEntries(): Promise<void> {
    const keys = (await this.storage.getAllKeys()).filter((key) => key.startsWith(this.keyPrefix));
    if (keys.length === 0) return;
    const pairs = await this.storage.multiGet(keys);
    const entries = pairs.flatMap(([, json]) => this.parseEntry(json) ?? []);
    this.replaceEntries([], entries);
    this.lastSequence = this.getEntries().at(-1)?.sequence ?? 0;
  }

  /** One unreadable value must not hide the other entries. */
  private parseEntry(json: string | null): OutboxEntry | null {
    try {
      return json ? (JSON.parse(json) as OutboxEntry) : null;
    } catch (error) {
      this.reportError(error);
      return null;
    }
  }

  private writeEntries(entries: OutboxEntry[]): Promise<void> {
    return this.storage.multiSet(
      entries.map((entry) => [this.keyPrefix + entry.id, JSON.stringify(entry)]),
    );
  }

  /** An entry that survives a failed delete is sent again, and the server skips it. */
  private async deleteKeys(entries: OutboxEntry[]): Promise<void> {
    if (entries.length === 0) return;
    const keys = entries.map(({ id }) => this.keyPrefix + id);
    await this.storage.multiRemove(keys).catch(this.reportError);
  }

  private replaceEntries(removed: OutboxEntry[], added: OutboxEntry[]): void {
    const removedIds = new Set(removed.map(({ id }) => id));
    const entries = [...this.getEntries().filter(({ id }) => !removedIds.has(id)), ...added];
    this.state.setState(({ hasSendFailed }) => ({
      entries: entries.sort((first, second) => first.sequence - second.sequence),
      hasSendFailed: hasSendFailed && entries.some(isWaiting),
    }));
  }
}
