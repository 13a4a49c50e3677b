import { useNavigation } from '@react-navigation/native';
import { Screen, type ScreenProps } from './Screen';

/** A screen that was pushed onto a stack, with a Back button. */
export function StackScreen(props: ScreenProps) {
  const navigation = useNavigation();
  return <Screen onBack={() => navigation.goBack()} {...props} />;
}
