import notifee, {
  EventType,
  type Event,
  type Notification,
} from '@notifee/react-native';
import uuid from 'react-native-uuid';
import { z } from 'zod/v3';
import type { AlertPresenter } from '../services/device';

const pressDataSchema = z.object({
  link: z.string(),
  /** Unique for each display, unlike the alert id, which can be reused. */
  displayId: z.string(),
});

/** Returns the `data` of a notification whose press opens `link`. */
export function createPressData(link: string): z.infer<typeof pressDataSchema> {
  return { link, displayId: uuid.v4() };
}

/**
 * Registers Notifee's event handlers and returns the subscribe function. A
 * press that occurs while there is no listener is delivered to the next one.
 */
export function registerPressHandlers(): AlertPresenter['onAlertOpened'] {
  const listeners = new Set<(link: string) => void>();
  const handledDisplayIds = new Set<string>();
  let pendingLink: string | null = null;

  function handlePress(notification: Notification | undefined): void {
    const { data } = pressDataSchema.safeParse(notification?.data);
    // The press that launches the app can arrive both as an event and as the initial notification.
    if (!data || handledDisplayIds.has(data.displayId)) {
      return;
    }
    handledDisplayIds.add(data.displayId);
    if (listeners.size === 0) {
      pendingLink = data.link;
    }
    listeners.forEach((listener) => listener(data.link));
  }

  function handleEvent({ type, detail }: Event): void {
    if (type === EventType.PRESS) {
      handlePress(detail.notification);
    }
  }

  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(async (event) => handleEvent(event));
  void notifee
    .getInitialNotification()
    .then((initial) => handlePress(initial?.notification));

  return (listener) => {
    listeners.add(listener);
    if (pendingLink !== null) {
      listener(pendingLink);
      pendingLink = null;
    }
    return () => {
      listeners.delete(listener);
    };
  };
}
