// Android holds 50 pending notifications and iOS 64, shared by the three channels that schedule.
const MAX_SCHEDULED_PER_CHANNEL = 16;

/** Returns the earliest future entries of `notifications` that fit one channel's quota. */
export function selectSchedulable(notifications, nowMs) {
  return notifications
    .filter(notification => notification.atMs > nowMs)
    .sort((first, second) => first.atMs - second.atMs)
    .slice(0, MAX_SCHEDULED_PER_CHANNEL);
}
