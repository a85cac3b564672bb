import { screen } from '@testing-library/react-native';

import { pressButton, pressByRole } from '@test/interactions';
import { renderWithProviders } from '@test/render-with-providers';

import { DateRangeSheet, DateSheet } from './date-sheet';

function buildSheetProps() {
  return { isOpen: true, title: 'Choose', onClose: jest.fn(), onChange: jest.fn() };
}

describe('DateSheet', () => {
  it('reports the pressed day', async () => {
    const props = buildSheetProps();
    await renderWithProviders(<DateSheet {...props} value={null} />);

    await pressButton('Wednesday 20 January 2027');

    expect(props.onChange).toHaveBeenCalledWith('2027-01-20');
  });

  it('opens at the month of its value', async () => {
    await renderWithProviders(<DateSheet {...buildSheetProps()} value="2028-02-29" />);

    expect(
      screen.getByRole('button', { name: 'Tuesday 29 February 2028, selected' }),
    ).toBeVisible();
  });

  it.each([
    ['Previous month', 'December 2026'],
    ['Next month', 'February 2027'],
  ])('"%s" shows %s', async (buttonName, expectedTitle) => {
    await renderWithProviders(<DateSheet {...buildSheetProps()} value="2027-01-31" />);

    await pressButton(buttonName);

    expect(screen.getByText(expectedTitle)).toBeVisible();
  });

  it.each(['Previous month', 'Next month'])('"%s" is a 44 pt target', async (name) => {
    await renderWithProviders(<DateSheet {...buildSheetProps()} value={null} />);

    expect(screen.getByRole('button', { name })).toHaveStyle({ width: 44, height: 44 });
  });

  it('opens a month of another year from its title', async () => {
    await renderWithProviders(<DateSheet {...buildSheetProps()} value={null} />);

    await pressButton('January 2027');
    await pressButton('Next year');
    await pressByRole('radio', 'September 2028');

    expect(screen.getByRole('button', { name: 'Saturday 30 September 2028' })).toBeVisible();
  });

  it.each(['Saturday 9 January 2027', 'Next month'])('disables "%s" past maxDay', async (name) => {
    await renderWithProviders(
      <DateSheet {...buildSheetProps()} value={null} maxDay="2027-01-08" />,
    );

    expect(screen.getByRole('button', { name })).toBeDisabled();
  });
});

describe('DateRangeSheet', () => {
  const WEEK = { firstDay: '2027-01-02', lastDay: '2027-01-08' };

  it.each([
    [['Monday 11 January 2027', 'Friday 15 January 2027'], '2027-01-15'],
    [['Friday 15 January 2027', 'Monday 11 January 2027'], '2027-01-15'],
    [['Monday 11 January 2027'], '2027-01-11'],
  ])('applies %j as the range up to %s', async (buttonNames, expectedLastDay) => {
    const props = buildSheetProps();
    await renderWithProviders(<DateRangeSheet {...props} value={WEEK} />);

    for (const name of buttonNames) await pressButton(name);
    await pressButton('Apply');

    expect(props.onChange).toHaveBeenCalledWith({
      firstDay: '2027-01-11',
      lastDay: expectedLastDay,
    });
  });

  it('applies a range of exactly maxDayCount days', async () => {
    const props = buildSheetProps();
    await renderWithProviders(<DateRangeSheet {...props} value={WEEK} maxDayCount={7} />);

    await pressButton('Apply');

    expect(props.onChange).toHaveBeenCalledWith({ firstDay: '2027-01-02', lastDay: '2027-01-08' });
  });

  it('blocks a range longer than maxDayCount', async () => {
    await renderWithProviders(
      <DateRangeSheet {...buildSheetProps()} value={WEEK} maxDayCount={6} />,
    );

    expect(screen.getByText('Choose at most 6 days')).toBeVisible();
    expect(screen.getByRole('button', { name: 'Apply' })).toBeDisabled();
  });
});
