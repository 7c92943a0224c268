import { Fragment, type ReactElement, useState } from 'react';
import { Dialog } from '@/components/ui/Dialog';
import { EmptyState } from '@/components/ui/EmptyState';
import { RowGroup } from '@/components/ui/RowGroup';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { countUnits, quoteCart, setQuantity } from '@/domain/food/cart';
import { groupByCategory } from '@/domain/food/menu';
import { formatCount } from '@/domain/text';
import { useCart } from '@/hooks/food/useCart';
import { useGoBack } from '@/hooks/useGoBack';
import type { Menu, MenuItem } from '@/types/food';
import { MenuItemRow } from './MenuItemRow';

export function MenuSections({ menu }: { menu: Menu }): ReactElement {
  const { stand, items, alcoholMinimumAge } = menu;
  const { cart, saveCart } = useCart();
  const goBack = useGoBack('/food');
  const [replacementItem, setReplacementItem] = useState<MenuItem>();
  const quote = quoteCart(cart, menu);
  const isEditable = stand.open && !cart?.purchaseId;

  function changeQuantity(item: MenuItem, quantity: number): void {
    if (cart && cart.standId !== stand.id) setReplacementItem(item);
    else saveCart(setQuantity(cart, stand, item, quantity));
  }

  function replaceCart(item: MenuItem): void {
    saveCart(setQuantity(null, stand, item, 1));
    setReplacementItem(undefined);
  }

  if (items.length === 0) {
    return (
      <EmptyState
        illustration="hotDog"
        title="No menu yet"
        message="You can still order at the counter."
        action={{ label: 'See other stands', onPress: goBack }}
      />
    );
  }
  return (
    <>
      {groupByCategory(items).map((category) => (
        <Fragment key={category.name}>
          <SectionHeading title={category.name} />
          <RowGroup>
            {category.items.map((item) => (
              <MenuItemRow
                key={item.id}
                item={item}
                quote={quote}
                minimumAge={alcoholMinimumAge}
                onChangeQuantity={isEditable ? changeQuantity : undefined}
              />
            ))}
          </RowGroup>
        </Fragment>
      ))}
      {cart && replacementItem && (
        <Dialog
          isVisible
          illustration="shoppingBags"
          title="Start a new cart?"
          message={`An order comes from one stand. This removes ${formatCount(countUnits(cart.lines), 'item')} from ${cart.standName}.`}
          action={{ label: 'Start new cart', onPress: () => replaceCart(replacementItem) }}
          cancelLabel="Keep my cart"
          onCancel={() => setReplacementItem(undefined)}
        />
      )}
    </>
  );
}
