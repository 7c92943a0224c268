import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { IconButton } from '@/components/ui/IconButton';

interface PageControlProps {
  pageCount: number;
  pageIndex: number;
  onSelectPage: (pageIndex: number) => void;
}

/** The buttons give a way through the tickets that needs no swipe. */
export function PageControl({
  pageCount,
  pageIndex,
  onSelectPage,
}: PageControlProps): ReactElement {
  return (
    <View className="flex-row items-center justify-center gap-3 px-5">
      <View className="w-11">
        {pageIndex > 0 && (
          <IconButton
            icon={ChevronLeft}
            label="Previous ticket"
            onPress={() => onSelectPage(pageIndex - 1)}
          />
        )}
      </View>
      <View aria-hidden className="shrink flex-row flex-wrap justify-center gap-1.5">
        {Array.from({ length: pageCount }, (_, index) => (
          <View
            key={index}
            className={`h-1.5 rounded-full ${index === pageIndex ? 'w-[18px] bg-brand' : 'w-1.5 bg-borderStrong'}`}
          />
        ))}
      </View>
      <View className="w-11">
        {pageIndex < pageCount - 1 && (
          <IconButton
            icon={ChevronRight}
            label="Next ticket"
            onPress={() => onSelectPage(pageIndex + 1)}
          />
        )}
      </View>
    </View>
  );
}
