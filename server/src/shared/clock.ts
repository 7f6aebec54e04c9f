/** The only source of the time on the server. */
export interface Clock {
  now(): Date;
}

export const systemClock: Clock = { now: () => new Date() };
