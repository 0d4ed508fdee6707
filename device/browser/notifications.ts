import type {NotificationsPort} from '../ports/notifications';

export const browserNotifications = {} as NotificationsPort;
