/**
 * The system share sheet. Each method resolves to false when the user dismisses the sheet, and
 * rejects with a ServiceError with code `failed`.
 *
 * @typedef {object} Share
 * @property {(text: string) => Promise<boolean>} shareText
 * @property {(file: {name: string, mimeType: string, content: string}) => Promise<boolean>}
 *   shareFile `name` includes the extension; `content` is text.
 * @property {(image: {name: string, pngBase64: string, text?: string}) => Promise<boolean>}
 *   shareImage `pngBase64` is what an Svg's `toDataURL` produces.
 */

/**
 * @typedef {object} PhotoPicker
 * @property {() => Promise<{uri: string, file: object} | null>} pickPhoto `file` is the value to
 *   append to a FormData. Null when the user cancels; rejects with a ServiceError with code
 *   `permissionDenied` or `failed`.
 */

export {};
