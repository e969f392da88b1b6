import { useNavigation } from '@react-navigation/native';

/** Returns a function that goes back once, even after a double tap. */
export function useCloseScreen(): () => void {
  const navigation = useNavigation();
  return () => {
    if (navigation.isFocused()) navigation.goBack();
  };
}
