export { BuyPassButton } from './BuyPassButton';
export { DutyCard } from './DutyCard';
export type { Locate } from './use-online-switch';
export { useTodaysPass } from './use-todays-pass';
