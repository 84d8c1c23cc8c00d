import { getLocales } from 'expo-localization';

export const [{ regionCode: region, languageTag }] = getLocales();
