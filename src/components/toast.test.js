import { AccessibilityInfo } from 'react-native';
import { showToast } from './toast';

test('a toast is announced to VoiceOver', () => {
  showToast('Saved');

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Saved');
});
