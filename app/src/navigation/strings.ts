import { defineStrings } from '../shared/i18n';

export const useTabNames = defineStrings({
  en: {
    Home: 'Home',
    ProviderHome: 'Home',
    MerchantOrders: 'Orders',
    Catalogue: 'Catalogue',
    BusinessCalendar: 'Calendar',
    Offerings: 'Offerings',
    ReviewQueue: 'Review queue',
    AdminUsers: 'Users',
    Waiting: 'Application',
    Earnings: 'Earnings',
    History: 'History',
    Wallet: 'Wallet',
    Account: 'Account',
  },
  vi: {
    Home: 'Trang chủ',
    ProviderHome: 'Trang chủ',
    MerchantOrders: 'Đơn hàng',
    Catalogue: 'Danh mục',
    BusinessCalendar: 'Lịch',
    Offerings: 'Dịch vụ',
    ReviewQueue: 'Chờ duyệt',
    AdminUsers: 'Người dùng',
    Waiting: 'Hồ sơ',
    Earnings: 'Thu nhập',
    History: 'Lịch sử',
    Wallet: 'Ví',
    Account: 'Tài khoản',
  },
});
