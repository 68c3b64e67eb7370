import { useNavigation } from '@react-navigation/native';

/** A closing screen still receives taps, and a second `goBack` would close the screen below. */
export function useGoBack(): () => void {
  const navigation = useNavigation();
  return () => {
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  };
}
