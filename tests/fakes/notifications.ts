import type {NotificationsPort} from '../../device/ports/notifications';

export const fakeNotifications = (): NotificationsPort => ({});
