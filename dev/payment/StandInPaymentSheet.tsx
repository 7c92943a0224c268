import type { ReactElement } from 'react';
import { Modal, Pressable, StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { BrandGradient } from '@/components/ui/BrandGradient';
import { Button } from '@/components/ui/Button';
import { FactRow } from '@/components/ui/FactRow';
import { RuledRows } from '@/components/ui/RowGroup';
import { TextLink } from '@/components/ui/TextLink';
import { colors, radii } from '@/constants/tokens';
import { formatMoney } from '@/domain/money';
import { useOpenPayment } from './createStandInPaymentSheet';

export function StandInPaymentSheet(): ReactElement | null {
  const payment = useOpenPayment();
  if (!payment) return null;

  const amount = formatMoney(payment.amountCents);
  return (
    <Modal transparent aria-label="Wallet" onRequestClose={() => payment.choose('cancel')}>
      <View style={styles.backdrop}>
        <View style={styles.sheet}>
          <View style={styles.row}>
            <AppText variant="title" style={styles.fill}>
              Wallet
            </AppText>
            <TextLink label="Cancel" onPress={() => payment.choose('cancel')} />
          </View>
          <View style={[styles.row, styles.paymentMethod]}>
            <View style={styles.cardFace}>
              <BrandGradient />
            </View>
            <View style={styles.fill}>
              <AppText variant="bodyStrong">Test card •••• 4242</AppText>
              <AppText variant="label" color="secondary">
                No money moves in development
              </AppText>
            </View>
          </View>
          <RuledRows>
            <FactRow label="For" value={payment.description} />
            <FactRow label="Total" value={amount} />
          </RuledRows>
          <Pressable role="button" onPress={() => payment.choose('pay')} style={styles.payButton}>
            <AppText variant="headline" color="inverse">
              Pay {amount}
            </AppText>
          </Pressable>
          <Button
            variant="text"
            label="Simulate a declined card"
            onPress={() => payment.choose('decline')}
          />
        </View>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, justifyContent: 'flex-end', backgroundColor: 'rgba(15, 23, 42, 0.5)' },
  sheet: {
    gap: 8,
    padding: 20,
    paddingTop: 12,
    paddingBottom: 32,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.card,
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  fill: { flex: 1 },
  paymentMethod: { padding: 14, borderRadius: radii.card, backgroundColor: colors.muted },
  cardFace: { width: 52, height: 34, borderRadius: 6, overflow: 'hidden' },
  payButton: {
    minHeight: 52,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.button,
    backgroundColor: colors.primary,
  },
});
