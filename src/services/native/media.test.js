import '../../../test/nativeModules';

import Speech from '@mhpdev/react-native-speech';
import { trigger } from 'react-native-haptic-feedback';
import { launchImageLibrary } from 'react-native-image-picker';
import Share from 'react-native-share';

import { createHaptics } from './haptics';
import { createPhotoPicker } from './photoPicker';
import { createShare } from './share';
import { createSpeech } from './speech';

describe('speech', () => {
  test('lowers other audio', async () => {
    await createSpeech().speak('Easy jog');
    expect(Speech.speak).toHaveBeenCalledWith('Easy jog', { ducking: true, language: 'en-GB' });
  });

  test('an engine error rejects with failed', async () => {
    Speech.speak.mockRejectedValueOnce(new Error('speech_error'));
    await expect(createSpeech().speak('Easy jog')).rejects.toMatchObject({ code: 'failed' });
  });
});

test.each([
  ['heavy', 'impactHeavy', true],
  ['selection', 'selection', false],
  ['success', 'notificationSuccess', false],
])('haptic kind %s triggers %s', (kind, feedbackType, enableVibrateFallback) => {
  createHaptics().trigger(kind);
  expect(trigger).toHaveBeenCalledWith(feedbackType, { enableVibrateFallback });
});

describe('share', () => {
  test('a file keeps its name and is encoded as UTF-8', async () => {
    await createShare().shareFile({
      name: 'a.json',
      mimeType: 'application/json',
      content: 'Inês',
    });
    expect(Share.open.mock.calls[0][0]).toMatchObject({
      urls: ['data:application/json;base64,SW7DqnM='],
      filenames: ['a.json'],
      useInternalStorage: true,
    });
  });

  test('line breaks are removed from an image', async () => {
    await createShare().shareImage({ name: 'run.png', pngBase64: 'AAAA\r\nBBBB' });
    expect(Share.open.mock.calls[0][0].urls).toEqual(['data:image/png;base64,AAAABBBB']);
  });

  test('a dismissed sheet resolves to false', async () => {
    Share.open.mockResolvedValueOnce({ success: false, dismissedAction: true });
    expect(await createShare().shareText('5 km')).toBe(false);
    expect(Share.open).toHaveBeenCalledWith({ message: '5 km', failOnCancel: false });
  });

  test('a library error rejects with failed', async () => {
    Share.open.mockRejectedValueOnce(new Error('activityError'));
    await expect(createShare().shareText('5 km')).rejects.toMatchObject({ code: 'failed' });
  });
});

describe('photo picker', () => {
  test('returns a FormData file', async () => {
    const asset = { uri: 'file:///a.jpg', type: 'image/jpeg', fileName: 'a.jpg' };
    launchImageLibrary.mockResolvedValueOnce({ assets: [asset] });
    expect((await createPhotoPicker().pickPhoto()).file).toEqual({
      uri: 'file:///a.jpg',
      type: 'image/jpeg',
      name: 'a.jpg',
    });
  });

  test.each([
    ['permission', 'permissionDenied'],
    ['others', 'failed'],
  ])('library error %s becomes %s', async (errorCode, code) => {
    launchImageLibrary.mockResolvedValueOnce({ errorCode });
    await expect(createPhotoPicker().pickPhoto()).rejects.toMatchObject({ code });
  });
});
