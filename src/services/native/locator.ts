import { Accuracy, getCurrentPositionAsync, requestForegroundPermissionsAsync } from 'expo-location';
import type { Locator } from '../capture';

export const locator: Locator = {
  requestAccess: async () => (await requestForegroundPermissionsAsync()).granted,
  async locate() {
    const { coords } = await getCurrentPositionAsync({ accuracy: Accuracy.High });
    return { lat: coords.latitude, lon: coords.longitude, accuracyM: coords.accuracy };
  },
};
