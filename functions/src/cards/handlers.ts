import { authorizePurchase } from './authorizePurchase';
import { advanceCardOrder, issueCard, listCardOrders } from './bankOperations';
import { activateCard, switchCard } from './controls';
import { releaseHold, settleHold } from './holds';
import { reorderCard } from './reorderCard';

export const cardHandlers = {
  switchCard,
  reorderCard,
  activateCard,
  issueCard,
  listCardOrders,
  advanceCardOrder,
  authorizePurchase,
  settleHold,
  releaseHold,
};
