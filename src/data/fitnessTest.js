/** The duration of each type of test, in the order in which they are offered. */
export const TEST_DURATIONS_SEC = { '6min': 360, '5min': 300 };

export const DEFAULT_TEST_TYPE = '6min';
