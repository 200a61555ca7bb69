/** @typedef {{latitude: number, longitude: number}} Coordinate */

/** @typedef {{center: Coordinate, zoom: number}} Camera The world is 256 × 2^zoom points wide. */

/**
 * @typedef {object} MapShape A polygon when it has `fillColor`, otherwise a line.
 * @property {string} id
 * @property {Coordinate[]} coordinates
 * @property {Coordinate[][]} [holes]
 * @property {string} [fillColor]
 * @property {string} strokeColor
 * @property {number} strokeWidth
 * @property {boolean} [isDashed] Google Maps on iOS draws it solid.
 */

/**
 * @typedef {object} MapMarker
 * @property {string} id Must change whenever `content` changes, since it is rasterized once.
 * @property {Coordinate} coordinate
 * @property {import('react').ReactNode} content Centred on `coordinate`; at most 48 points square.
 */

/**
 * A north-up map that fills its parent.
 *
 * @typedef {object} MapViewProps
 * @property {Camera} camera The map moves there whenever this object changes.
 * @property {{top: number, bottom: number}} padding Covered by other views; the camera is centred
 *   in the rest.
 * @property {MapShape[]} shapes Polygons first, then lines.
 * @property {MapMarker[]} markers
 * @property {boolean} isInteractive
 * @property {(camera: Camera) => void} onCameraChange Called when a gesture ends.
 * @property {(coordinate: Coordinate) => void} onPress
 * @property {() => void} onLoad Called when tiles have rendered.
 */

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
