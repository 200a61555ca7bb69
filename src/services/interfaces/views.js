/** @typedef {{latitude: number, longitude: number}} Coordinate */

/**
 * A modal picker, open while it is mounted. Dates are calendar dates, `yyyy-MM-dd`.
 *
 * @typedef {object} DatePickerProps
 * @property {string} title
 * @property {string} value The date selected on opening.
 * @property {string} [minimumDate]
 * @property {string} [maximumDate]
 * @property {(date: string) => void} onConfirm
 * @property {() => void} onCancel
 */

/**
 * A 16:9 player that fills its parent's width.
 *
 * @typedef {object} VideoPlayerProps
 * @property {string} videoId A YouTube video id.
 * @property {() => void} onError
 */

export {};
