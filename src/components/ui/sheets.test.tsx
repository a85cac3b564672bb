import '@test/app-environment';

import { createNavigationContainerRef, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, fireEvent, renderAsync, screen } from '@testing-library/react-native';
import { loadAsync } from 'expo-font';
import type { ReactElement } from 'react';
import { BackHandler, View } from 'react-native';

import { AppProviders } from '@/app';
import { fontAssets } from '@/constants/theme';
import { pressButton } from '@test/interactions';
import { createTestServices } from '@test/services';

import { DateRangeSheet, MultiOptionSheet, OptionSheet, useDiscardConfirmation } from '.';

const OPTIONS = [
  { value: 'van', label: 'Van 07', description: 'BKTR 482' },
  { value: 'truck', label: 'Truck 12', description: 'AX 41207' },
];

function buildSheetProps() {
  return { isOpen: true, title: 'Choose', onClose: jest.fn(), onChange: jest.fn() };
}

async function renderWithProviders(element: ReactElement) {
  await loadAsync(fontAssets);
  await renderAsync(<AppProviders services={createTestServices()}>{element}</AppProviders>);
}

describe('option sheets', () => {
  it('closes on the hardware back button', async () => {
    const addListener = jest.spyOn(BackHandler, 'addEventListener');
    const props = buildSheetProps();
    await renderWithProviders(<OptionSheet {...props} options={OPTIONS} value="van" />);

    const isHandled = addListener.mock.lastCall?.[1]({ type: 'hardwareBackPress', timeStamp: 0 });

    expect(isHandled).toBe(true);
    expect(props.onClose).toHaveBeenCalledTimes(1);
  });

  it('reports a multiple selection once, on Apply', async () => {
    const props = buildSheetProps();
    await renderWithProviders(<MultiOptionSheet {...props} options={OPTIONS} values={['van']} />);

    fireEvent.press(screen.getByText('Truck 12'));
    await pressButton('Apply');

    expect(props.onChange.mock.calls).toEqual([[['van', 'truck']]]);
  });
});

describe('DateRangeSheet', () => {
  const WEEK = { firstDay: '2027-01-02', lastDay: '2027-01-08' };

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

describe('useDiscardConfirmation', () => {
  const Stack = createNativeStackNavigator();

  function DirtyFormScreen() {
    return useDiscardConfirmation(true).discardSheet;
  }

  it.each([
    ['Discard changes', 'List'],
    ['Keep editing', 'Form'],
  ])('after "%s" the current route is %s', async (buttonName, expectedRouteName) => {
    const navigation = createNavigationContainerRef();
    await renderWithProviders(
      <NavigationContainer
        ref={navigation}
        initialState={{ routes: [{ name: 'List' }, { name: 'Form' }] }}
      >
        <Stack.Navigator>
          <Stack.Screen name="List">{() => <View />}</Stack.Screen>
          <Stack.Screen name="Form" component={DirtyFormScreen} />
        </Stack.Navigator>
      </NavigationContainer>,
    );

    act(() => navigation.goBack());
    await pressButton(buttonName);

    expect(navigation.getCurrentRoute()?.name).toBe(expectedRouteName);
  });
});
