export { Catalogue } from './Catalogue';
export { CatalogueItem } from './CatalogueItem';
export { MerchantOrders } from './MerchantOrders';
