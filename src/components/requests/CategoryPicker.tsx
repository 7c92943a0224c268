import type { ReactElement } from 'react';
import { type Control, useController } from 'react-hook-form';
import { Pressable, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { FieldError } from '@/components/ui/FieldError';
import { Illustration } from '@/components/ui/Illustration';
import { REQUEST_CATEGORIES } from '@/constants/requests';
import type { RequestFormValues } from '@/domain/requestForm';
import { useAdapters } from '@/hooks/useDependencies';

const LABEL = 'What is it about?';

export function CategoryPicker({ control }: { control: Control<RequestFormValues> }): ReactElement {
  const { haptics } = useAdapters();
  const { field, fieldState } = useController({ control, name: 'category' });
  return (
    <View className="gap-1.5">
      <AppText variant="labelStrong" color="secondary">
        {LABEL}
      </AppText>
      <View role="radiogroup" aria-label={LABEL} className="-m-1 flex-row flex-wrap">
        {Object.entries(REQUEST_CATEGORIES).map(([category, { label, illustration }]) => {
          const isSelected = category === field.value;
          return (
            // Three equal columns, and fewer once a label needs more width.
            <View key={category} className="min-w-[33.3%] grow p-1">
              <Pressable
                role="radio"
                aria-checked={isSelected}
                onPress={() => {
                  haptics.signalSelection();
                  field.onChange(category);
                }}
                className={`grow items-center gap-1 rounded-card border-[1.5px] px-0.5 py-2.5 active:opacity-80 ${isSelected ? 'border-brand bg-selected' : 'border-divider bg-card'}`}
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
            </View>
          );
        })}
      </View>
      {fieldState.error?.message ? <FieldError message={fieldState.error.message} /> : null}
    </View>
  );
}
