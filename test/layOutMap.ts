import { fireEvent, screen } from 'expo-router/testing-library';

/** Jest computes no layout, and the map draws nothing until it has a size. */
export async function layOutMap(): Promise<void> {
  const layout = { x: 0, y: 0, width: 390, height: 760 };
  fireEvent(await screen.findByTestId('venue-map'), 'layout', { nativeEvent: { layout } });
}
