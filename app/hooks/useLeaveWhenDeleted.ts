import { useFocusEffect, useNavigation } from '@react-navigation/native';

/** Pops a detail screen whose record was deleted, or dropped by a restore. */
export function useLeaveWhenDeleted(isDeleted: boolean): void {
  const navigation = useNavigation();
  useFocusEffect(() => {
    if (isDeleted) {
      navigation.goBack();
    }
  });
}
