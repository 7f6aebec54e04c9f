export { TopUp } from './TopUp';
export { Wallet } from './Wallet';
export { Withdraw } from './Withdraw';
