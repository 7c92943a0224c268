import { Avatar, Stack } from '@mui/material';
import { UtensilsCrossed } from 'lucide-react';
import type { ReactElement } from 'react';
import { ReferenceField } from 'react-admin';
import type { Schemas } from '../api/types';
import { Column, RecordTable, TitleCell } from '../components/RecordTable';
import { ResourceList } from '../components/ResourceList';
import { StatusChip } from '../components/StatusChip';
import { formatMoney } from '../format/money';
import { colors } from '../theme/tokens';
import { StandInput } from './StandInput';

type MenuItem = Schemas['StaffMenuItem'];

const FILTERS = [
  <StandInput
    key="stand"
    source="standPoiId"
    label="Stand"
    emptyText="All stands"
    helperText={false}
    alwaysOn
  />,
];

export function MenuItemList(): ReactElement {
  return (
    <ResourceList searchPlaceholder="Search by name" filters={FILTERS} createLabel="Add item">
      <RecordTable emptyTitle="No menu items found">
        <Column<MenuItem>
          label="Item"
          render={({ name, category, imageId }) => (
            <Stack direction="row" spacing={1.5} sx={{ alignItems: 'center' }}>
              <Avatar
                variant="rounded"
                alt=""
                src={imageId ? `/media/${imageId}` : undefined}
                sx={{ bgcolor: colors.muted, color: colors.tertiary }}
              >
                <UtensilsCrossed size={18} />
              </Avatar>
              <TitleCell title={name} detail={category} />
            </Stack>
          )}
        />
        <Column<MenuItem> label="Stand">
          <ReferenceField source="standPoiId" reference="stands" link={false} />
        </Column>
        <Column<MenuItem>
          label="Price"
          align="right"
          render={({ priceCents }) => formatMoney(priceCents)}
        />
        <Column<MenuItem>
          label="Status"
          render={({ available, ageRestricted }) => (
            <Stack direction="row" spacing={1}>
              <StatusChip
                label={available ? 'On sale' : 'Sold out'}
                tone={available ? 'success' : 'danger'}
              />
              {ageRestricted && <StatusChip label="ID needed" tone="warning" />}
            </Stack>
          )}
        />
      </RecordTable>
    </ResourceList>
  );
}
