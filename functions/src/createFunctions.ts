import { type CallableName, callables } from '../../domain/callables';
import { createWebhookFunction } from './aggregation/webhook';
import {
  createAlertSettingsTrigger,
  createBalanceTrigger,
} from './alerts/triggers';
import { createCallable } from './callables/createCallable';
import type { ServerContext } from './context';
import { createNoticeMailTrigger } from './notices/noticeMail';

/** Returns the functions that every entry point exports, by deployed name. */
export function createFunctions(context: ServerContext) {
  const names = Object.keys(callables) as CallableName[];
  return {
    ...Object.fromEntries(
      names.map(name => [name, createCallable(context, name)]),
    ),
    receiveProviderWebhook: createWebhookFunction(context),
    mailNewNotice: createNoticeMailTrigger(context),
    evaluateBalanceChange: createBalanceTrigger(context),
    evaluateAlertSettings: createAlertSettingsTrigger(context),
  };
}
