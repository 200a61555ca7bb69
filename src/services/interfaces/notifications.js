/** @typedef {'alerts' | 'fading' | 'training' | 'workout'} NotificationChannel */

/**
 * @typedef {object} NotificationTarget What a tap opens.
 * @property {string} screen
 * @property {object} [params]
 * @property {string} [alertId] The alert that the tap marks as read.
 */

/**
 * @typedef {object} Notification
 * @property {string} id Showing the same id again replaces the notification.
 * @property {string} title
 * @property {string} body
 * @property {NotificationTarget} [target]
 */

/**
 * @typedef {object} Notifications
 * @property {(channel: NotificationChannel, notification: Notification) => Promise<void>} show
 * @property {(channel: NotificationChannel, notifications: (Notification & {atMs: number})[]) =>
 *   Promise<void>} replaceScheduled Replaces every pending notification of `channel`. Entries in
 *   the past are skipped, and only the earliest 16 are kept.
 * @property {() => Promise<void>} cancelAll Removes shown and pending notifications.
 * @property {(handler: (target: NotificationTarget) => void) => () => void} onPress
 *   A tap that happened before the subscription, such as the one that launched the app, is
 *   delivered on subscribing. Returns the function that unsubscribes.
 */

/**
 * The receiving side of push; `send(userId, payload)` is the server's side.
 *
 * @typedef {object} PushService
 * @property {(token: string) => void} register Connects with the access token and reconnects
 *   until `unregister`. Call it again with each renewed token.
 * @property {() => void} unregister
 * @property {(handler: (alert: object) => void) => () => void} onInvasion Invasion alerts.
 * @property {(handler: (alert: object) => void) => () => void} onAlert Alerts of every kind.
 * @property {(handler: () => void) => () => void} onCatchUp Called when alerts may have been
 *   missed; the handler fetches them over HTTP.
 */

/**
 * @typedef {object} BackgroundFetch
 * @property {(task: () => Promise<void>) => Promise<void>} start Runs `task` at the system's
 *   discretion, at most every 15 minutes.
 * @property {() => Promise<void>} stop
 */

export {};
