import type { ReactElement } from 'react';
import { type Control, useController } from 'react-hook-form';
import { Pressable, useWindowDimensions, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { FieldError } from '@/components/ui/FieldError';
import { Illustration } from '@/components/ui/Illustration';
import { REQUEST_CATEGORIES } from '@/constants/requests';
import type { RequestFormValues } from '@/domain/requestForm';
import { useAdapters } from '@/hooks/useDependencies';

const LABEL = 'What is it about?';
// Above this text scale, the longest label no longer fits a third of the row.
const MAX_THREE_COLUMN_FONT_SCALE = 1.05;

export function CategoryPicker({ control }: { control: Control<RequestFormValues> }): ReactElement {
  const { haptics } = useAdapters();
  const { field, fieldState } = useController({ control, name: 'category' });
  const flexBasis = useWindowDimensions().fontScale > MAX_THREE_COLUMN_FONT_SCALE ? '45%' : '30%';
  return (
    <View className="gap-1.5">
      <AppText variant="labelStrong" color="secondary">
        {LABEL}
      </AppText>
      <View role="radiogroup" aria-label={LABEL} className="flex-row flex-wrap gap-2">
        {Object.entries(REQUEST_CATEGORIES).map(([category, { label, illustration }]) => {
          const isSelected = category === field.value;
          return (
            <Pressable
              key={category}
              role="radio"
              aria-checked={isSelected}
              onPress={() => {
                haptics.signalSelection();
                field.onChange(category);
              }}
              style={{ flexBasis }}
              className={`grow items-center gap-1 rounded-card border-[1.5px] py-2.5 active:opacity-80 ${isSelected ? 'border-brand bg-selected' : 'border-divider bg-card'}`}
            >
              <Illustration name={illustration} size={38} />
              <AppText
                variant="labelStrong"
                color={isSelected ? 'brandPressed' : 'primary'}
                className="text-center"
              >
                {label}
              </AppText>
            </Pressable>
          );
        })}
      </View>
      {fieldState.error?.message ? <FieldError message={fieldState.error.message} /> : null}
    </View>
  );
}
