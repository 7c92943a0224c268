import { Linking } from 'react-native';
import { useToast } from './useToast';

export function useCallPhoneNumber(): (phoneNumber: string) => void {
  const showToast = useToast();
  return (phoneNumber) => {
    Linking.openURL(`tel:${phoneNumber.replace(/[^+\w]/g, '')}`).catch(() =>
      showToast(`This device can’t place calls. Dial ${phoneNumber}.`, 'danger'),
    );
  };
}
