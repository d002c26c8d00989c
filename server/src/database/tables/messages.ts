export interface MessageTables {
  unread_conversations: { userId: string; applicantId: string; unreadCount: number };
}
