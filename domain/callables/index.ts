import type { z } from 'zod';
import { bankCallables } from './bank';
import { calendarCallables } from './calendar';
import { cardCallables } from './cards';
import { depositCallables } from './deposits';
import { finderCallables } from './finder';
import { linkingCallables } from './linking';
import { movementCallables } from './movements';
import { payeeCallables } from './payees';
import { requestCallables } from './requests';
import { sessionCallables } from './session';
import { statementCallables } from './statements';

/** Every callable function, by its deployed name. App and server share it. */
export const callables = {
  ...sessionCallables,
  ...calendarCallables,
  ...linkingCallables,
  ...movementCallables,
  ...payeeCallables,
  ...depositCallables,
  ...requestCallables,
  ...cardCallables,
  ...statementCallables,
  ...finderCallables,
  ...bankCallables,
};

type Callables = typeof callables;
export type CallableName = keyof Callables;

/** The request as a caller sends it. */
export type CallableInput<Name extends CallableName> = z.input<
  Callables[Name]['request']
>;

/** The request as a handler receives it, validated and normalized. */
export type CallableRequest<Name extends CallableName> = z.output<
  Callables[Name]['request']
>;

export type CallableResult<Name extends CallableName> = z.output<
  Callables[Name]['result']
>;
