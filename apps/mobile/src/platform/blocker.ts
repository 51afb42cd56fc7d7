import { type Access, describeRefusal, refuseAccess } from '@horti/core';
import { useConnection } from './connection.ts';
import { useLocale } from './i18n.ts';
import { PLATFORM_MESSAGES } from './messages.ts';
import { useUser } from './session.ts';

/** Why the user cannot call a route now, in words for its disabled button. */
export function useBlocker({ access }: { access: Access }): string | undefined {
  const locale = useLocale();
  const refusal = refuseAccess(useUser(), access);
  const { isOnline } = useConnection();
  if (refusal) return describeRefusal(refusal, locale);
  return isOnline ? undefined : PLATFORM_MESSAGES.offline[locale];
}
