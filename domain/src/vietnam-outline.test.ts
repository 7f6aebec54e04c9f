import { expect, test } from 'vitest';
import { isInVietnam } from './vietnam-outline';

// prettier-ignore
test.each([
  ['Hà Nội', 21.03, 105.85], ['Cà Mau', 8.61, 104.72], ['Phú Quốc', 10.22, 103.96],
  ['Côn Đảo', 8.68, 106.61], ['Móng Cái', 21.53, 107.97], ['Lào Cai', 22.5, 103.97],
  ['Lũng Cú', 23.36, 105.32], ['Hà Tiên', 10.38, 104.49], ['Mộc Bài', 11.08, 106.18],
  ['Lao Bảo', 16.62, 106.6], ['Hoàng Sa', 16.53, 111.61], ['Trường Sa', 8.64, 111.92],
])('%s is in Vietnam', (_, lat, lng) => expect(isInVietnam({ lat, lng })).toBe(true));

// prettier-ignore
test.each([
  ['Svay Rieng', 11.09, 105.8], ['Kampot', 10.61, 104.18], ['Kep', 10.48, 104.32],
  ['Takeo', 10.99, 104.78], ['Phnom Penh', 11.56, 104.92], ['Sen Monorom', 12.45, 107.19],
  ['Sam Neua', 20.42, 104.05], ['Attapeu', 14.81, 106.83], ['Pingxiang', 22.1, 106.76],
  ['Fangchenggang', 21.69, 108.35], ['Sanya', 18.25, 109.51], ['Puerto Princesa', 9.74, 118.74],
  ['Null Island', 0, 0],
])('%s is abroad', (_, lat, lng) => expect(isInVietnam({ lat, lng })).toBe(false));
