export { BookAgain } from './BookAgain';
export { CallButton } from './CallButton';
export { CancelOrder } from './CancelOrder';
export { ChatButton } from './ChatButton';
export { ItemLine } from './ItemLine';
export { addMessage, chatRead, chatReadSlice, useChatMessages } from './messages';
export { otherSides, sideOf } from './parties';
export { RateOrder } from './RateOrder';
export { ReportProblem } from './ReportProblem';
