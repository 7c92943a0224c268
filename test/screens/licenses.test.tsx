import { fireEvent, screen } from 'expo-router/testing-library';
import licenses from '@/constants/licenses.generated.json';
import { renderApp } from '../testPhone';

describe('Licenses', () => {
  it('shows the copyright line and the terms of a package', async () => {
    await renderApp('/profile/licenses');

    fireEvent.press(await screen.findByText('@babel/runtime'));

    expect(screen.getByText(/Sebastian McKenzie.*Permission is hereby granted/s)).toBeOnTheScreen();
  });

  it('has a notice for every package', () => {
    const packagesWithoutNotice = licenses.packages.filter(
      ({ paragraphIndexes }) =>
        !paragraphIndexes.some((index) => /copyright/i.test(licenses.paragraphs[index])),
    );

    expect(packagesWithoutNotice).toEqual([]);
  });
});
