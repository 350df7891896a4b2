import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';

const PAGE_SIZE = 10;

interface PagedItemsProps<Item> {
  /** Oldest first. */
  items: Item[];
  /** Receives the visible items, newest first. */
  children(visibleItems: Item[]): ReactNode;
}

export function PagedItems<Item>({ items, children: renderItems }: PagedItemsProps<Item>) {
  const { t } = useTranslation();
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  return (
    <>
      {renderItems(items.slice(-visibleCount).reverse())}
      {items.length > visibleCount && (
        <Button
          variant="plain"
          label={t('odometer.showMore')}
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
    </>
  );
}
