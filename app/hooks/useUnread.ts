export const useUnreadTotal = (): number => 0;
export const useOrderUnread = (_orderId: string): number => 0;
