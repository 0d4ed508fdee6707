export interface NotificationsPort {}
