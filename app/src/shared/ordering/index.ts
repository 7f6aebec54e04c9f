// What every order form needs:
//   const quote = useQuoteQuery(tripOrBasket);
//   const placeOrder = usePlaceOrder();
//   const send = form.submit((values) => placeOrder({ ...values, totalVnd })); // no id
//   <PayChoice value={payMethod} onChange={setPayMethod} totalVnd={totalVnd} />
export { useQuoteQuery } from './api';
export { AbandonRetry, useIsAbandoning, usePlaceOrder } from './hooks';
export { PayChoice } from './PayChoice';
export { orderAttemptSlice, orderPlaced } from './slice';
