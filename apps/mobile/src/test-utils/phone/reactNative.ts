/** As much of react-native as the `device` files use, for bundles that run in plain Node. */
export const Platform = { OS: 'ios', Version: '26.0' };
export const Linking = {};
export const AppState = { addEventListener: () => ({ remove: () => {} }) };
