import {
  Accessibility,
  Droplets,
  type LucideIcon,
  MessageCircle,
  PackageSearch,
  ShieldAlert,
  Trash2,
} from 'lucide-react';
import type { Schemas } from '../api/types';
import type { Tone } from '../theme/tokens';

export type StaffRequest = Schemas['StaffRequest'];

export const CATEGORIES: Record<StaffRequest['category'], { label: string; icon: LucideIcon }> = {
  cleanliness: { label: 'Cleanliness', icon: Trash2 },
  spill: { label: 'Spill', icon: Droplets },
  accessibility: { label: 'Accessibility', icon: Accessibility },
  safety: { label: 'Safety', icon: ShieldAlert },
  lost_item: { label: 'Lost item', icon: PackageSearch },
  other: { label: 'Other', icon: MessageCircle },
};

export const STATUSES: Record<StaffRequest['status'], { label: string; tone: Tone }> = {
  open: { label: 'Open', tone: 'warning' },
  in_progress: { label: 'In progress', tone: 'brand' },
  resolved: { label: 'Resolved', tone: 'success' },
};
