import { refusal } from './sentence';

export const SHOP_REFUSALS = {
  shop_closed: refusal(
    409,
    'This shop is not taking orders right now',
    'Cửa hàng hiện không nhận đơn',
  ),
  item_unavailable: refusal(
    409,
    'An item in your cart is no longer sold. Remove it to continue',
    'Một món trong giỏ không còn bán. Hãy bỏ món đó để tiếp tục',
  ),
  sold_out: refusal(
    409,
    '{name} has sold out. Remove it to continue',
    '{name} đã hết hàng. Hãy bỏ món này để tiếp tục',
  ),
  stock_too_low: refusal(
    409,
    'Only {stock} left of {name}. Lower the quantity to continue',
    '{name} chỉ còn {stock}. Hãy giảm số lượng để tiếp tục',
  ),
  catalog_full: refusal(
    409,
    'A catalogue holds at most {max} items. Delete one first',
    'Danh mục có tối đa {max} món. Hãy xóa bớt trước khi thêm',
  ),
};
