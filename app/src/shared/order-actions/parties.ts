import { PARTIES, type Order, type Party } from '@multiservice/domain';
import type { Styled } from '../ui';

/** An action draws nothing while the order does not allow it. */
export interface ActionProps extends Styled {
  order: Order;
}

/** A merchant who delivers an order themselves is still its merchant. */
export const sideOf = (order: Order, userId: string | null): Party | undefined =>
  PARTIES.findLast((party) => userId !== null && order[`${party}Id`] === userId);

/** Everyone else on the order, each once. */
export const otherSides = (order: Order, userId: string): Party[] =>
  PARTIES.filter((party) => {
    const id = order[`${party}Id`];
    return id !== userId && sideOf(order, id) === party;
  });
