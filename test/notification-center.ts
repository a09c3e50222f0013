// The system's side of expo-notifications: its permission, its schedule and the user's presses.
const PERMISSIONS = {
  granted: { status: "granted", granted: true, canAskAgain: true },
  // Android 13 reports `denied` before the first prompt.
  requestable: { status: "denied", granted: false, canAskAgain: true },
  blocked: { status: "denied", granted: false, canAskAgain: false },
};

function createInitialState() {
  return {
    permission: "granted",
    /** The permission after the user has answered the prompt. */
    promptAnswer: "granted",
    scheduled: [],
    delivered: [],
    lastResponse: null,
  };
}

export const notificationCenter = createInitialState();
const responseListeners = new Set();

export function resetNotificationCenter() {
  Object.assign(notificationCenter, createInitialState());
}

/** Before the app has started, this is the press that launches it. */
export function pressNotification(request) {
  const response = { notification: { request } };
  notificationCenter.lastResponse = response;
  responseListeners.forEach((listener) => listener(response));
}

function cancelRequest(identifier) {
  notificationCenter.scheduled = notificationCenter.scheduled.filter(
    (request) => request.identifier !== identifier,
  );
}

export const notificationsMock = {
  AndroidImportance: { HIGH: 6 },
  SchedulableTriggerInputTypes: { DATE: "date" },
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),

  getPermissionsAsync: async () => PERMISSIONS[notificationCenter.permission],
  requestPermissionsAsync: async () => {
    if (notificationCenter.permission === "requestable") {
      notificationCenter.permission = notificationCenter.promptAnswer;
    }
    return PERMISSIONS[notificationCenter.permission];
  },

  scheduleNotificationAsync: async (request) => {
    cancelRequest(request.identifier);
    notificationCenter[request.trigger.date ? "scheduled" : "delivered"].push(request);
  },
  getAllScheduledNotificationsAsync: async () => notificationCenter.scheduled,
  cancelScheduledNotificationAsync: async (identifier) => cancelRequest(identifier),
  cancelAllScheduledNotificationsAsync: async () => void (notificationCenter.scheduled = []),
  dismissAllNotificationsAsync: async () => void (notificationCenter.delivered = []),

  getLastNotificationResponse: () => notificationCenter.lastResponse,
  clearLastNotificationResponse: () => void (notificationCenter.lastResponse = null),
  addNotificationResponseReceivedListener: (listener) => {
    responseListeners.add(listener);
    return { remove: () => responseListeners.delete(listener) };
  },
};
