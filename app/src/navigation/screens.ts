import { ROLES, type Role } from '@multiservice/domain';
import type { ComponentType } from 'react';
import { Account, LanguageSync, SavedPlaces } from '../features/account';
import { BusinessCalendar, Offerings, OfferingSlots } from '../features/business';
import { Chat, OutboxSender } from '../features/chat';
import { DriverWatch, ProviderHome, ProviderJob } from '../features/driving';
import { Deletion, DeletionOpener, Goodbye } from '../features/deletion';
import { Earnings } from '../features/earnings';
import { History } from '../features/history';
import { Home } from '../features/home';
import { Catalogue, CatalogueItem, MerchantOrders } from '../features/merchant';
import { EditProfile, ProfileSetup, SignIn, Waiting } from '../features/onboarding';
import { Cart, Checkout, Menu, MerchantList } from '../features/shopping';
import { BookingDetail, BusinessList, OfferingDetail } from '../features/service-booking';
import { Tracking } from '../features/tracking';
import { TripBooking } from '../features/trip-booking';
import { AbandonRetry } from '../shared/ordering';
import { Receipt } from '../features/receipt';
import { AdminUsers, ReviewQueue } from '../features/review-queue';
import { TopUp, Wallet, Withdraw } from '../features/wallet';
import type { StackParams, TabName } from '../shared/routes';
import { DeletionPage } from './DeletionPage';

/** A tab that is not listed here is left out of the bar. */
export const TAB_SCREENS: Partial<Record<TabName, ComponentType>> = {
  // Customers
  Home,
  // Drivers
  ProviderHome,
  // Merchants
  MerchantOrders,
  Catalogue,
  // Businesses
  BusinessCalendar,
  Offerings,
  // Admins
  ReviewQueue,
  AdminUsers,
  // Money and history
  Earnings,
  History,
  Wallet,
  // Everyone
  Waiting,
  Account,
};

/** The screens that cover the tab bar, for a user with a profile. */
export const STACK_SCREENS: Partial<Record<keyof StackParams, ComponentType>> = {
  // Trips
  TripBooking,
  Tracking,
  // Jobs
  ProviderJob,
  // Shops
  MerchantList,
  Menu,
  Cart,
  Checkout,
  CatalogueItem,
  // Bookings
  BusinessList,
  OfferingDetail,
  BookingDetail,
  OfferingSlots,
  // Money and history
  TopUp,
  Withdraw,
  Receipt,
  Chat,
  // Account
  EditProfile,
  SavedPlaces,
  Deletion,
};

/** The screens before there is a profile. */
export const ENTRY_SCREENS = { SignIn, ProfileSetup, DeletionPage, Goodbye };

/** Mounted above the screens for as long as a user of one of these roles is signed in. */
export const ALWAYS_ON: { roles: readonly Role[]; Component: ComponentType }[] = [
  // Customers
  { roles: ['customer'], Component: AbandonRetry },
  // Providers
  { roles: ['driver'], Component: DriverWatch },
  // Everyone
  { roles: ROLES, Component: LanguageSync },
  { roles: ROLES, Component: OutboxSender },
  { roles: ROLES, Component: DeletionOpener },
];
