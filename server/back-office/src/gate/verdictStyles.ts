import {
  CircleCheck,
  CircleHelp,
  CircleX,
  Hourglass,
  type LucideIcon,
  ScanLine,
  Undo2,
} from 'lucide-react';
import type { Tone } from '../theme/tokens';
import type { Verdict } from './verdict';

export const VERDICT_STYLES: Record<
  Verdict['kind'],
  { icon: LucideIcon; tone: Tone; isFilled: boolean }
> = {
  ready: { icon: ScanLine, tone: 'brand', isFilled: false },
  checking: { icon: Hourglass, tone: 'neutral', isFilled: false },
  admit: { icon: CircleCheck, tone: 'success', isFilled: true },
  refuse: { icon: CircleX, tone: 'danger', isFilled: true },
  not_checked: { icon: CircleHelp, tone: 'warning', isFilled: false },
  undone: { icon: Undo2, tone: 'neutral', isFilled: false },
};
