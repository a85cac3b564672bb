import { createNavigationContainerRef, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { BackHandler, View } from 'react-native';

import { setNetworkConnected } from '@test/device-events';
import { pressButton } from '@test/interactions';
import { renderWithProviders } from '@test/render-with-providers';

import { ConfirmationSheet, MultiOptionSheet, OptionSheet, useDiscardConfirmation } from '.';

const OPTIONS = [
  { value: 'van', label: 'Van 07', description: 'BKTR 482' },
  { value: 'truck', label: 'Truck 12', description: 'AX 41207' },
];

function buildSheetProps() {
  return { isOpen: true, title: 'Choose', onClose: jest.fn(), onChange: jest.fn() };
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

describe('ConfirmationSheet', () => {
  const props = {
    isOpen: true,
    icon: 'trash',
    title: 'Delete this?',
    action: { label: 'Delete', onPress: jest.fn() },
    onClose: jest.fn(),
  } as const;

  it('disables its action offline', async () => {
    await renderWithProviders(<ConfirmationSheet {...props} />);

    await setNetworkConnected(false);

    expect(screen.getByRole('button', { name: 'Delete' })).toBeDisabled();
    expect(screen.getByText('Offline — reconnect to continue')).toBeVisible();
  });

  it('keeps an action that sends no request enabled offline', async () => {
    await renderWithProviders(<ConfirmationSheet {...props} requiresNetwork={false} />);

    await setNetworkConnected(false);

    expect(screen.getByRole('button', { name: 'Delete' })).toBeEnabled();
  });

  it('shows an error that arrives after it was closed', async () => {
    await renderWithProviders(<ConfirmationSheet {...props} isOpen={false} />);

    await screen.rerenderAsync(<ConfirmationSheet {...props} isOpen={false} error="Not deleted" />);

    expect(screen.getByText('Not deleted')).toBeOnTheScreen();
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
