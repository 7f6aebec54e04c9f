export const MARKET = {
  label: 'Chợ Bến Thành',
  address: 'Chợ Bến Thành, TP. Hồ Chí Minh',
  lat: 10.7725,
  lng: 106.698,
};

/** 5.2 km due north of the market: 54,000 VND by car4 at the default fees. */
export const FIVE_KM_NORTH = {
  label: 'Gò Vấp',
  address: 'Gò Vấp, TP. Hồ Chí Minh',
  lat: 10.81926,
  lng: 106.698,
};

const METRES_PER_DEGREE = 111_194.927;

export const northOfMarket = (metres: number) => ({
  address: `${metres} m north of the market`,
  lat: MARKET.lat + metres / METRES_PER_DEGREE,
  lng: MARKET.lng,
});
