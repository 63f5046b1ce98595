import { createNativeStackNavigator } from '@react-navigation/native-stack';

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

/** The screens of a signed-in customer. */
export default function CustomerNavigator() {
  return (
    <>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Tabs" component={TabNavigator} />
        <Stack.Screen name="AddressSearch" component={AddressSearchScreen} />
        <Stack.Screen name="PickOnMap" component={PickOnMapScreen} />
        <Stack.Screen name="AddressDetails" component={AddressDetailsScreen} />
        <Stack.Screen name="Cargo" component={CargoScreen} />
        <Stack.Screen name="Comment" component={CommentScreen} />
        <Stack.Screen name="ActiveOrder" component={ActiveOrderScreen} />
        <Stack.Screen name="OrderDetails" component={OrderDetailsScreen} />
        <Stack.Screen name="Rating" component={RatingScreen} />
        <Stack.Screen name="EditName" component={EditNameScreen} />
      </Stack.Navigator>
      <OrderEventListener />
    </>
  );
}
