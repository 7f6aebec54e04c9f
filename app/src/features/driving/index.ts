export { DriverWatch } from './DriverWatch';
export { ProviderJob } from './job/ProviderJob';
export { offerSlice } from './offer/slice';
export { sharingSlice, signalSlice } from './position/slices';
export { ProviderHome } from './ProviderHome';
