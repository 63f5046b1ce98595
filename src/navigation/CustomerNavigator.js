import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { clearInitialURL } from 'expo-linking';
import { useEffect } from 'react';

import ActiveOrderScreen from '../screens/ActiveOrder/ActiveOrderScreen';
import AddressDetailsScreen from '../screens/AddressDetails/AddressDetailsScreen';
import AddressSearchScreen from '../screens/AddressSearch/AddressSearchScreen';
import CargoScreen from '../screens/Cargo/CargoScreen';
import CommentScreen from '../screens/Comment/CommentScreen';
import EditNameScreen from '../screens/EditName/EditNameScreen';
import OrderDetailsScreen from '../screens/OrderDetails/OrderDetailsScreen';
import PickOnMapScreen from '../screens/PickOnMap/PickOnMapScreen';
import RatingScreen from '../screens/Rating/RatingScreen';
import OrderEventListener from './OrderEventListener';
import TabNavigator from './TabNavigator';

const Stack = createNativeStackNavigator();

// From iOS 26 a swipe anywhere goes back by default, which competes with panning the map.
const MAP_SCREEN_OPTIONS = { fullScreenGestureEnabled: false };

/** The screens of a signed-in customer. */
export default function CustomerNavigator() {
  // The native module keeps the last link, which the next session would open again.
  useEffect(() => {
    return () => clearInitialURL();
  }, []);

  return (
    <>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Tabs" component={TabNavigator} />
        <Stack.Screen name="AddressSearch" component={AddressSearchScreen} />
        <Stack.Screen name="PickOnMap" component={PickOnMapScreen} options={MAP_SCREEN_OPTIONS} />
        <Stack.Screen name="AddressDetails" component={AddressDetailsScreen} />
        <Stack.Screen name="Cargo" component={CargoScreen} />
        <Stack.Screen name="Comment" component={CommentScreen} />
        <Stack.Screen
          name="ActiveOrder"
          component={ActiveOrderScreen}
          options={MAP_SCREEN_OPTIONS}
        />
        <Stack.Screen name="OrderDetails" component={OrderDetailsScreen} />
        <Stack.Screen name="Rating" component={RatingScreen} />
        <Stack.Screen name="EditName" component={EditNameScreen} />
      </Stack.Navigator>
      <OrderEventListener />
    </>
  );
}
