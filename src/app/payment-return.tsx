import { useFocusEffect } from 'expo-router';
import { useGoBack } from '@/hooks/useGoBack';

/** Android also opens the wallet page's return link as a route. The checkout is underneath. */
export default function PaymentReturnScreen(): null {
  useFocusEffect(useGoBack('/tickets'));
  return null;
}
