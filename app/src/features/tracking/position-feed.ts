import type { ProviderPosition } from '@multiservice/domain';

export interface Sighting extends ProviderPosition {
  /** When the server heard it, on `performance.now()`: the phone's clock may be wrong or change. */
  since: number;
}

/** A driver's latest position. It is kept outside React, so only those who subscribe re-render. */
export class PositionFeed {
  private sighting: Sighting | undefined;
  private readonly listeners = new Set<() => void>();

  constructor(readonly driverId: string | null) {}

  readonly latest = (): Sighting | undefined => this.sighting;

  readonly subscribe = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => void this.listeners.delete(listener);
  };

  /** An event counts only if it is newer: it may be late, or doubled. */
  hear(position: ProviderPosition): void {
    if (position.heardAt !== this.sighting?.heardAt) this.fetched(position);
  }

  /** The same position, fetched again, brings its true age and the time to the present target. */
  fetched(position: ProviderPosition): void {
    if (!this.driverId || position.heardAt < (this.sighting?.heardAt ?? 0)) return;
    this.sighting = { ...position, since: performance.now() - position.ageMs };
    this.listeners.forEach((listener) => listener());
  }
}
