// expo-notifications, with the limits that its native source and each phone impose.
const { Platform } = require('react-native');

const IOS_LIMIT = 64;
const DEFAULT_ACTION_IDENTIFIER = 'expo.modules.notifications.actions.DEFAULT';
const AndroidImportance = { NONE: 2, DEFAULT: 5 };
const isAndroid = Platform.OS === 'android';
const listeners = new Set();

const fresh = () => ({
  /** `undetermined`, `granted` or `denied`. */
  permission: 'granted',
  /** What the user will answer. */
  answer: 'granted',
  prompts: 0,
  /** Android may hold alarms back, or drop them and still list them. */
  alarmsHeld: false,
  scheduled: new Map(),
  presented: new Map(),
  /** Everything that was ever shown. */
  shown: [],
  categories: new Map(),
  channels: new Map(),
  lastResponse: null,
});

const bySoonest = (a, b) => a.trigger.value - b.trigger.value;

/** The test's side of the phone. */
const phone = {
  ...fresh(),
  reset: () => Object.assign(phone, fresh()),
  /** Shows whatever has fallen due by the clock. */
  tick() {
    for (const request of [...phone.scheduled.values()].sort(bySoonest)) {
      if (phone.alarmsHeld || request.trigger.value > Date.now()) break;
      phone.scheduled.delete(request.identifier);
      if (phone.permission !== 'granted') continue;
      phone.presented.set(request.identifier, { date: request.trigger.value, request });
      phone.shown.push(request.content);
    }
  },
  pending: () =>
    [...phone.scheduled.values()]
      .sort(bySoonest)
      .map(({ content, trigger }) => ({ ...content, at: new Date(trigger.value) })),
  /** Presses a shown notification, or one of its buttons. */
  press(title, button) {
    const notification = [...phone.presented.values()].find((it) => it.request.content.title === title);
    const { identifier, content } = notification.request;
    const action =
      button && phone.categories.get(content.categoryIdentifier).find((it) => it.buttonTitle === button);
    if (!isAndroid || !action) phone.presented.delete(identifier);
    if (action && !action.options?.opensAppToForeground) return null;
    return phone.respond({ notification, actionIdentifier: action?.identifier ?? DEFAULT_ACTION_IDENTIFIER });
  },
  respond(response) {
    phone.lastResponse = response;
    for (const listener of listeners) listener(response);
    return response;
  },
};

/** iOS asks once, and Android twice. */
const canAskAgain = () => phone.permission === 'undetermined' || (isAndroid && phone.prompts === 1);

async function getPermissionsAsync() {
  return { status: phone.permission, granted: phone.permission === 'granted', canAskAgain: canAskAgain() };
}

/** Each call crosses to the native side, which has meanwhile shown what fell due. */
const native =
  (work) =>
  async (...args) => {
    await Promise.resolve();
    phone.tick();
    return work(...args);
  };

module.exports = {
  phone,
  AndroidImportance,
  SchedulableTriggerInputTypes: { DATE: 'date' },
  getPermissionsAsync,
  requestPermissionsAsync: native(() => {
    if (phone.permission !== 'granted' && canAskAgain() && (!isAndroid || phone.channels.size > 0)) {
      phone.prompts += 1;
      phone.permission = phone.answer;
    }
    return getPermissionsAsync();
  }),
  // The user's choice of importance outlives the app's.
  setNotificationChannelAsync: native((id, channel) =>
    phone.channels.set(id, phone.channels.get(id) ?? channel),
  ),
  getNotificationChannelAsync: native((id) => phone.channels.get(id) ?? null),
  setNotificationCategoryAsync: native((id, actions) => phone.categories.set(id, actions)),
  setNotificationHandler() {},
  scheduleNotificationAsync: native(({ identifier, content, trigger }) => {
    const value = trigger.date.getTime();
    if (value <= Date.now()) {
      if (!isAndroid) throw new Error('time interval must be greater than 0');
      return identifier;
    }
    phone.scheduled.set(identifier, {
      identifier,
      content: JSON.parse(JSON.stringify(content)),
      trigger: { value },
    });
    const dropped = isAndroid ? [] : [...phone.scheduled.values()].sort(bySoonest).slice(IOS_LIMIT);
    for (const request of dropped) phone.scheduled.delete(request.identifier);
    return identifier;
  }),
  getAllScheduledNotificationsAsync: native(() => [...phone.scheduled.values()]),
  cancelScheduledNotificationAsync: native((id) => phone.scheduled.delete(id)),
  cancelAllScheduledNotificationsAsync: native(() => phone.scheduled.clear()),
  getPresentedNotificationsAsync: native(() => [...phone.presented.values()]),
  dismissNotificationAsync: native((id) => phone.presented.delete(id)),
  dismissAllNotificationsAsync: native(() => phone.presented.clear()),
  getLastNotificationResponse: () => phone.lastResponse,
  clearLastNotificationResponse: () => (phone.lastResponse = null),
  addNotificationResponseReceivedListener(listener) {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  },
};
