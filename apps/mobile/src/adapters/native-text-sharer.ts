import { Share } from 'react-native';
import type { TextSharer } from '../services/text-sharer.ts';

export const nativeTextSharer: TextSharer = {
  async shareText(text) {
    await Share.share({ message: text });
  },
};
