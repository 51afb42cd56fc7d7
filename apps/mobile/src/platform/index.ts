export { call, readAnswer, requestHeaders, urlOf } from './api.ts';
export { useBlocker } from './blocker.ts';
export { serverNowMs, useServerNow } from './clock.ts';
export { useConnection } from './connection.ts';
export { useExchange } from './exchange.ts';
export { ApiFailure, describeFailure, failureOf, problemOf } from './failure.ts';
export { type Checked, type FieldBinding, type Form, readSum, TypedNumbers, useCheckedForm } from './form.ts';
export { type Format, useFormat } from './format.ts';
export { defineMessages, setLocale, useLocale } from './i18n.ts';
export { connectLive, useLiveEvent, watch } from './live.ts';
export { type ScreenProps, type StackParams, type TabName, type TabParams, useAppNavigation } from './navigation.ts';
export {
  type Pages,
  queryClient,
  type Read,
  refresh,
  refreshIfStale,
  usePages,
  useRead,
  useWrite,
  write,
} from './queries.ts';

export { endSession, onSessionEnd, startSession, UserContext, updateUser, useSession, useUser } from './session.ts';
