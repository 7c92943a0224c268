import { getSnapPoints } from '../snapPoints';

describe('getSnapPoints', () => {
  it.each([
    ['only the collapsed height when it shows all content', 200.4, [200]],
    ['the content height as the highest point', 320, [200, 320]],
    ['a middle point and a limit for long content', 2000, [200, 560, 950]],
  ])('returns %s', (_name, contentHeight, expected) => {
    const snapPoints = getSnapPoints({
      collapsedHeight: 200,
      contentHeight,
      availableHeight: 1000,
    });

    expect(snapPoints.map(Math.round)).toEqual(expected);
  });
});
