import {AuthorizationStatus} from '@notifee/react-native/dist/types/Notification';
import {AlarmType} from '@notifee/react-native/dist/types/Trigger';
import validateNotification from '@notifee/react-native/dist/validators/validateNotification';
import validateTrigger from '@notifee/react-native/dist/validators/validateTrigger';
import {Platform} from 'react-native';

export * from '@notifee/react-native/dist/types/NotificationAndroid';
export * from '@notifee/react-native/dist/types/Trigger';
export {AuthorizationStatus};

const state = {};

const settings = () => ({
  authorizationStatus: state.status,
  android: {alarm: Platform.OS === 'ios' || state.exactAlarms ? 1 : 0},
});

/** Uses Notifee's own checks, and drops an alert without a word wherever Android does. */
export default {
  state,
  reset: () =>
    Object.assign(state, {prompts: 0, channels: [], triggers: new Map()}),
  getNotificationSettings: async () => settings(),
  requestPermission: async () => {
    state.prompts++;
    state.status = state.answer;
    return settings();
  },
  createChannel: async ({id}) => state.channels.push(id),
  createTriggerNotification: async (notification, trigger) => {
    validateNotification(notification);
    validateTrigger(trigger);
    const exact = trigger.alarmManager.type >= AlarmType.SET_EXACT;
    const dropped =
      Platform.OS === 'android' &&
      ((exact && !state.exactAlarms) ||
        !state.channels.includes(notification.android.channelId));
    if (!dropped) {
      state.triggers.set(notification.id, trigger);
    }
  },
  getTriggerNotificationIds: async () => [...state.triggers.keys()],
  cancelTriggerNotification: async id => state.triggers.delete(id),
};
