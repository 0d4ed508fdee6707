import type {NotificationsPort} from '../ports/notifications';

export const phoneNotifications = {} as NotificationsPort;
