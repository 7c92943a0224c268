import { type ReactElement, useRef } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import type { Ticket } from '@/types/tickets';
import { PageControl } from './PageControl';
import { TicketCard } from './TicketCard';

interface TicketPagerProps {
  tickets: Ticket[];
  pageIndex: number;
  onPageChange: (pageIndex: number) => void;
  onCodeLayout: (bottom: number) => void;
}

export function TicketPager({
  tickets,
  pageIndex,
  onPageChange,
  onCodeLayout,
}: TicketPagerProps): ReactElement {
  const pageWidth = useWindowDimensions().width;
  const scrollView = useRef<ScrollView>(null);

  function scrollToPage(index: number, animated: boolean): void {
    scrollView.current?.scrollTo({ x: index * pageWidth, animated });
  }

  return (
    <View className="-mx-5">
      <ScrollView
        ref={scrollView}
        horizontal
        pagingEnabled
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={32}
        onContentSizeChange={() => scrollToPage(pageIndex, false)}
        onScroll={({ nativeEvent }) =>
          onPageChange(Math.max(0, Math.round(nativeEvent.contentOffset.x / pageWidth)))
        }
      >
        {tickets.map((ticket, index) => (
          <View
            key={ticket.id}
            aria-hidden={index !== pageIndex}
            style={{ width: pageWidth }}
            className="px-5 pb-3"
          >
            <TicketCard
              ticket={ticket}
              isNearViewport={Math.abs(index - pageIndex) <= 1}
              onCodeLayout={onCodeLayout}
            />
          </View>
        ))}
      </ScrollView>
      {tickets.length > 1 && (
        <PageControl
          pageCount={tickets.length}
          pageIndex={pageIndex}
          onSelectPage={(index) => scrollToPage(index, true)}
        />
      )}
    </View>
  );
}
