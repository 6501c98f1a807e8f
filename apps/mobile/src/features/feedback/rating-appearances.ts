import type { Rating } from '@weeknight/core/feedback/recipe-feedback.ts';
import type { LucideIcon } from 'lucide-react-native';
import Heart from 'lucide-react-native/icons/heart';
import ThumbsDown from 'lucide-react-native/icons/thumbs-down';
import ThumbsUp from 'lucide-react-native/icons/thumbs-up';
import type { Tone } from '../../ui/theme/tokens.ts';

interface RatingAppearance {
  label: string;
  /** What the rating changes, in the user's words. */
  effect: string;
  icon: LucideIcon;
  tone: Tone;
}

export const RATING_APPEARANCES: Record<Rating, RatingAppearance> = {
  loved: {
    label: 'Loved it',
    effect: 'It joins Favorites in Browse and comes back often.',
    icon: Heart,
    tone: 'accent',
  },
  fine: {
    label: 'It was fine',
    effect: 'It may come back now and then.',
    icon: ThumbsUp,
    tone: 'success',
  },
  never: {
    label: 'Never again',
    effect: 'We won’t suggest it again.',
    icon: ThumbsDown,
    tone: 'neutral',
  },
};
