export { InboxScreen } from './InboxScreen.tsx';
export { useUnreadCount } from './inbox.ts';
export { NoticeToast } from './NoticeToast.tsx';
