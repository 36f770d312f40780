import Clipboard from '@react-native-clipboard/clipboard';
import { Platform } from 'react-native';
import type { DeviceServices } from '../device/types';

export const clipboard: DeviceServices['clipboard'] = {
  async read() {
    const text = await Clipboard.getString();
    // The Android module spells out the missing text of a copied picture.
    return Platform.OS === 'android' && text === 'null' ? '' : text;
  },
  write: async (text) => Clipboard.setString(text),
};
