import { FlashList } from '@shopify/flash-list';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { ListRow } from '@/components/ui/ListRow';
import { ModalSheet } from '@/components/ui/ModalSheet';
import { Divider, RowGroup } from '@/components/ui/RowGroup';
import { Screen } from '@/components/ui/Screen';
import { SectionHeading } from '@/components/ui/SectionHeading';
import licenses from '@/constants/licenses.generated.json';
import { GUTTER, SCROLL_BOTTOM_PADDING } from '@/constants/tokens';

type License = (typeof licenses.assets)[number];

interface LicenseRowProps {
  license: License;
  onOpen: (license: License) => void;
}

function getLicenseText({ paragraphIndexes }: License): string {
  return paragraphIndexes.map((index) => licenses.paragraphs[index]).join('\n\n');
}

export default function LicensesScreen(): ReactElement {
  const { bottom } = useSafeAreaInsets();
  const [openLicense, setOpenLicense] = useState<License>();
  const closeLicense = (): void => setOpenLicense(undefined);

  // The rows are recycled, so each draws its own part of the card.
  function renderPackageRow({ item, index }: { item: License; index: number }): ReactElement {
    const topClassName = index === 0 ? 'rounded-t-card' : '';
    const bottomClassName = index === licenses.packages.length - 1 ? 'rounded-b-card' : '';
    return (
      <View className={`bg-card px-4 ${topClassName} ${bottomClassName}`}>
        {index > 0 && <Divider />}
        <LicenseRow license={item} onOpen={setOpenLicense} />
      </View>
    );
  }

  return (
    <Screen title="Licenses and credits" isScrollable={false}>
      <View style={{ flex: 1, marginHorizontal: -GUTTER }}>
        <FlashList
          data={licenses.packages}
          renderItem={renderPackageRow}
          ListHeaderComponent={
            <View className="gap-2.5 pb-2.5">
              <SectionHeading title="Type and artwork" />
              <RowGroup>
                {licenses.assets.map((license) => (
                  <LicenseRow key={license.name} license={license} onOpen={setOpenLicense} />
                ))}
              </RowGroup>
              <SectionHeading title="Open-source software" />
            </View>
          }
          contentContainerStyle={{
            paddingHorizontal: GUTTER,
            paddingBottom: SCROLL_BOTTOM_PADDING + bottom,
          }}
        />
      </View>
      {openLicense && (
        <ModalSheet isVisible title={openLicense.name} onClose={closeLicense}>
          <AppText variant="caption" color="secondary" selectable>
            {getLicenseText(openLicense)}
          </AppText>
          <Button variant="tint" label="Done" onPress={closeLicense} />
        </ModalSheet>
      )}
    </Screen>
  );
}

function LicenseRow({ license, onOpen }: LicenseRowProps): ReactElement {
  return (
    <ListRow title={license.name} subtitle={license.summary} onPress={() => onOpen(license)} />
  );
}
