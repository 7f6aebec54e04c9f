import { metresBetween, type LatLng } from '@multiservice/domain';
import { createContext } from 'react';
import { boundsAround, stillFrames } from './bounds';
import type { Bounds, Camera } from './surface-props';

/** How long a followed driver leaves the camera with a user who has moved it. */
const USER_HOLD_MS = 10_000;

/** Decides where the camera goes. It is no React state, so that moving it renders nothing. */
export class Framing {
  private camera?: Camera;
  private fitted?: Bounds;
  private followed?: Bounds;
  /** Where the user has left the map, since we last aimed it. */
  private chosen?: LatLng;
  private touchedAt?: number;

  attach(camera: Camera): void {
    this.camera = camera;
    this.aim(false);
  }

  fit(points: LatLng[]): void {
    const bounds = points.length ? boundsAround(points) : undefined;
    if (JSON.stringify(bounds) === JSON.stringify(this.fitted)) return;
    this.fitted = bounds;
    // A screen that hands the pin's position back as the centre must not undo the user's zoom.
    const [only, another] = points;
    if (only && !another && this.chosen && metresBetween(only, this.chosen) < 1) return;
    if (!this.followed) this.aim(true);
  }

  /** Keeps moving points in view, in place of the fitted ones, with as few moves as will do. */
  follow(points: LatLng[]): void {
    const bounds = boundsAround(points);
    const settled =
      this.touchedAt === undefined
        ? this.followed && stillFrames(this.followed, bounds)
        : Date.now() - this.touchedAt < USER_HOLD_MS;
    if (settled) return;
    this.followed = bounds;
    this.aim(true);
  }

  stopFollowing(): void {
    this.followed = undefined;
    this.aim(true);
  }

  touch(): void {
    this.touchedAt = Date.now();
    this.chosen = undefined;
  }

  rest(centre: LatLng): void {
    if (this.touchedAt === undefined) return;
    this.touch();
    this.chosen = centre;
  }

  moveTo(point: LatLng): void {
    this.touch();
    this.camera?.centreOn(point, true);
  }

  /** After a sheet has moved, puts the same thing in the middle of what is left clear. */
  refit(): void {
    if (this.touchedAt === undefined) this.aim(true);
    else if (this.chosen) this.camera?.centreOn(this.chosen, true);
  }

  private aim(animated: boolean): void {
    const bounds = this.followed ?? this.fitted;
    if (!bounds) return;
    this.chosen = this.touchedAt = undefined;
    this.camera?.show(bounds, animated);
  }
}

export const FramingContext = createContext<Framing | null>(null);
