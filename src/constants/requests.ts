import type { RequestCategory } from '@/types/requests';
import type { IllustrationName } from './illustrations';

export const MAX_PHOTO_BYTES = 5 * 1024 * 1024;

interface CategoryAppearance {
  label: string;
  illustration: IllustrationName;
  descriptionPrompt: string;
}

export const REQUEST_CATEGORIES: Record<RequestCategory, CategoryAppearance> = {
  cleanliness: {
    label: 'Cleanliness',
    illustration: 'sponge',
    descriptionPrompt: 'What needs cleaning?',
  },
  spill: {
    label: 'Spill',
    illustration: 'droplets',
    descriptionPrompt: 'What was spilled, and is anyone likely to slip?',
  },
  accessibility: {
    label: 'Accessibility',
    illustration: 'wheelchair',
    descriptionPrompt: 'What is in the way, or what help do you need?',
  },
  safety: { label: 'Safety', illustration: 'warning', descriptionPrompt: 'What did you see?' },
  lost_item: {
    label: 'Lost item',
    illustration: 'magnifyingGlass',
    descriptionPrompt: 'What does it look like, and when did you last have it?',
  },
  other: { label: 'Other', illustration: 'speechBalloon', descriptionPrompt: 'How can we help?' },
};
