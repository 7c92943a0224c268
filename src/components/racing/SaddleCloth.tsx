import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { colors, fonts } from '@/constants/tokens';
import { getSaddleClothColors } from '@/domain/racing/entries';

interface SaddleClothProps {
  programNumber: string;
  isScratched?: boolean;
  size?: number;
}

export function SaddleCloth({
  programNumber,
  isScratched = false,
  size = 32,
}: SaddleClothProps): ReactElement {
  // Grey rather than faded, so that the numeral keeps its contrast.
  const { cloth, numeral } = isScratched
    ? { cloth: colors.divider, numeral: colors.secondary }
    : getSaddleClothColors(programNumber);
  return (
    <View
      className="items-center justify-center border px-0.5"
      style={{
        minWidth: size,
        minHeight: size,
        borderRadius: size / 4,
        backgroundColor: cloth,
        borderColor: cloth === colors.card ? colors.borderStrong : cloth,
      }}
    >
      <AppText
        variant={size >= 32 ? 'bodyStrong' : 'labelStrong'}
        maxFontSizeMultiplier={1.4}
        style={{ color: numeral, fontFamily: fonts.bold }}
      >
        {programNumber}
      </AppText>
    </View>
  );
}
