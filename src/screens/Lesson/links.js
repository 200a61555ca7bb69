import { Linking } from 'react-native';
import { showToast } from '../../components/toast';
import { i18n } from '../../i18n';

const YOUTUBE_PATTERN =
  /^https:\/\/(?:youtu\.be\/|(?:www\.|m\.)?youtube\.com\/(?:watch\?(?:.*&)?v=|embed\/|shorts\/))([\w-]{11})(?![\w-])/;

/** Returns the video id of a YouTube address, and undefined for any other address. */
export function parseYouTubeId(url) {
  return YOUTUBE_PATTERN.exec(url)?.[1];
}

/** Opens an editor's link outside the app, and tells the user if that fails. */
export async function openLink(url) {
  try {
    await Linking.openURL(url);
  } catch {
    showToast(i18n.t('learn:lesson.linkFailed'), 'error');
  }
}
