import BottomSheet from '@gorhom/bottom-sheet';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { ScrollView } from 'react-native';
import { useHardwareBack } from '@/hooks/useHardwareBack';
import { MapSheet } from '../MapSheet';

jest.mock('@/hooks/useHardwareBack');

function renderSheet() {
  render(
    <MapSheet collapsedHeight={200} availableHeight={800} bottomInset={0}>
      {null}
    </MapSheet>,
  );
  fireEvent(screen.UNSAFE_getByType(ScrollView), 'contentSizeChange', 390, 2000);
}

function getSheet() {
  return screen.UNSAFE_getByType(BottomSheet);
}

function settleAt(index: number) {
  act(() => getSheet().props.onChange(index));
}

describe('MapSheet', () => {
  it('scrolls back to the summary when it collapses', () => {
    renderSheet();
    settleAt(2);
    const { scrollTo } = screen.UNSAFE_getByType(ScrollView).instance;
    scrollTo.mockClear();

    settleAt(0);

    expect(scrollTo).toHaveBeenCalledWith({ y: 0, animated: false });
  });

  it('collapses on the hardware back button while expanded', () => {
    renderSheet();
    const collapse = jest.spyOn(getSheet().instance, 'collapse');
    settleAt(1);

    jest.mocked(useHardwareBack).mock.lastCall?.[0]?.();

    expect(collapse).toHaveBeenCalledTimes(1);
  });

  it('collapses when a snap point disappears', () => {
    renderSheet();
    const collapse = jest.spyOn(getSheet().instance, 'collapse');

    fireEvent(screen.UNSAFE_getByType(ScrollView), 'contentSizeChange', 390, 300);

    expect(collapse).toHaveBeenCalledTimes(1);
  });
});
