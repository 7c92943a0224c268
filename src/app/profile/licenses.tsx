import { type ReactElement, useState } from 'react';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { ListRow } from '@/components/ui/ListRow';
import { ModalSheet } from '@/components/ui/ModalSheet';
import { RowGroup } from '@/components/ui/RowGroup';
import { Screen } from '@/components/ui/Screen';
import { SectionHeading } from '@/components/ui/SectionHeading';
import licenses from '@/constants/licenses.generated.json';

type License = (typeof licenses.assets)[number];

export default function LicensesScreen(): ReactElement {
  const [openLicense, setOpenLicense] = useState<License>();
  const closeLicense = (): void => setOpenLicense(undefined);

  function renderRow(license: License): ReactElement {
    return (
      <ListRow
        key={license.name}
        title={license.name}
        subtitle={license.summary}
        onPress={license.text ? () => setOpenLicense(license) : undefined}
      />
    );
  }

  return (
    <Screen title="Licenses and credits">
      <SectionHeading title="Type and artwork" />
      <RowGroup>{licenses.assets.map(renderRow)}</RowGroup>
      <SectionHeading title="Open-source software" />
      <RowGroup>{licenses.packages.map(renderRow)}</RowGroup>
      {openLicense && (
        <ModalSheet isVisible title={openLicense.name} onClose={closeLicense}>
          <AppText variant="caption" color="secondary" selectable>
            {openLicense.text}
          </AppText>
          <Button variant="tint" label="Done" onPress={closeLicense} />
        </ModalSheet>
      )}
    </Screen>
  );
}
