export { auth } from './feature.ts';
export { logCodeSender } from './log-code-sender.ts';
export { addOperator, listOperators } from './operators.ts';
export { createAuthenticator, openSession } from './sessions.ts';
export { findOrCreateUser, lockUser, toActor, toUser, type UserRow } from './users.ts';
