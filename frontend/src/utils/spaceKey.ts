import type { Role } from 'react-native';

/** A phone activates every focused control by itself, so only the web version adds props. */
export const getSpaceKeyProps: (role: Role, onPress: () => unknown) => object | null = () => null;
