import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { WrappingRow } from '@/components/ui/WrappingRow';
import type { Reminder } from '@/hooks/racing/useReminder';
import { ReminderButton } from './ReminderButton';
import { ReminderStatus } from './ReminderStatus';

// At 200% text, a word of this length is wider than the screen in the display variant.
const LONG_WORD_PATTERN = /\S{12}/;

interface ReminderHeadingProps {
  title: string;
  subtitle: string | undefined;
  /** Omitted when a reminder can no longer be set. */
  reminder?: Reminder;
  buttonLabel: string;
}

/** The button sits beside `subtitle`, because a horse's name can be one word of 18 letters. */
export function ReminderHeading({
  title,
  subtitle,
  reminder,
  buttonLabel,
}: ReminderHeadingProps): ReactElement {
  return (
    <>
      <View className="mb-1 gap-0.5">
        <AppText role="heading" variant={LONG_WORD_PATTERN.test(title) ? 'title' : 'display'}>
          {title}
        </AppText>
        <WrappingRow>
          <AppText variant="label" color="secondary" className="grow basis-1/2">
            {subtitle}
          </AppText>
          {reminder && <ReminderButton reminder={reminder} label={buttonLabel} />}
        </WrappingRow>
      </View>
      {reminder && <ReminderStatus reminder={reminder} />}
    </>
  );
}
