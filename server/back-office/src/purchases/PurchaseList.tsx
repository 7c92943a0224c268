import type { ReactElement } from 'react';
import { SelectInput } from 'react-admin';
import type { Schemas } from '../api/types';
import { Column, RecordTable, TitleCell } from '../components/RecordTable';
import { ResourceList } from '../components/ResourceList';
import { formatMoney } from '../format/money';
import { formatDateTime } from '../format/venueTime';
import { PURCHASE_STATES, PurchaseStatusChip } from './PurchaseStatusChip';

type Purchase = Schemas['StaffPurchaseSummary'];

const KINDS = [
  { id: 'ticket', name: 'Tickets' },
  { id: 'food', name: 'Food' },
];
const STATES = Object.entries(PURCHASE_STATES).map(([id, { label }]) => ({ id, name: label }));

const FILTERS = [
  <SelectInput key="kind" source="kind" choices={KINDS} emptyText="All" alwaysOn />,
  <SelectInput
    key="state"
    source="state"
    label="Status"
    choices={STATES}
    emptyText="All"
    alwaysOn
  />,
];

export function PurchaseList(): ReactElement {
  return (
    <ResourceList searchPlaceholder="Email, event or reference" filters={FILTERS}>
      <RecordTable emptyTitle="No purchases found" rowClick="show">
        <Column<Purchase>
          label="Purchase"
          render={({ description, buyerEmail }) => (
            <TitleCell title={description} detail={buyerEmail ?? 'Deleted account'} />
          )}
        />
        <Column<Purchase> label="When" render={({ createdAt }) => formatDateTime(createdAt)} />
        <Column<Purchase>
          label="Status"
          render={(purchase) => <PurchaseStatusChip purchase={purchase} />}
        />
        <Column<Purchase>
          label="Total"
          align="right"
          render={({ totalCents }) => formatMoney(totalCents)}
        />
      </RecordTable>
    </ResourceList>
  );
}
