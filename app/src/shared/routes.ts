import type { BookedType, Point, ShopType, TripType, VehicleClass } from '@multiservice/domain';
import {
  useNavigation,
  useRoute,
  type NavigatorScreenParams,
  type RouteProp,
} from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';

export type TabName =
  | 'Home'
  | 'ProviderHome'
  | 'MerchantOrders'
  | 'Catalogue'
  | 'BusinessCalendar'
  | 'Offerings'
  | 'ReviewQueue'
  | 'AdminUsers'
  | 'Waiting'
  | 'Earnings'
  | 'History'
  | 'Wallet'
  | 'Account';
export type TabParams = Record<TabName, undefined>;

export type StackParams = {
  SignIn: undefined;
  ProfileSetup: undefined;
  Tabs: NavigatorScreenParams<TabParams> | undefined;
  EditProfile: undefined;
  SavedPlaces: undefined;
  Deletion: undefined;

  TripBooking: { type: TripType; pickup?: Point; dropoff?: Point; vehicleClass?: VehicleClass };
  Tracking: { orderId: string };
  ProviderJob: { orderId: string };
  Chat: { orderId: string };
  Receipt: { orderId: string };

  MerchantList: { type: ShopType };
  Menu: { merchantId: string; type: ShopType };
  Cart: undefined;
  Checkout: undefined;

  BusinessList: { type: BookedType };
  OfferingDetail: { offeringId: string };
  BookingDetail: { bookingId: string };

  TopUp: undefined;
  Withdraw: undefined;
};

export type Stack = NativeStackNavigationProp<StackParams>;

/** Opens any screen. A tab is `stack.popTo('Tabs', { screen: 'Wallet' })`. */
export const useStack = (): Stack => useNavigation<Stack>();

export const useParams = <Name extends keyof StackParams>(): StackParams[Name] =>
  useRoute<RouteProp<StackParams, Name>>().params as StackParams[Name];
