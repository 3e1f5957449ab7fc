import { useTranslation } from 'react-i18next';
import { RowGroup } from '../../components/RowGroup';
import { Text } from '../../components/Text';

const MAXIMUM_ROW_COUNT = 20;

/** One cause can fail a whole batch, so only the first `items` get a row. */
export function TruncatedRows({ items, renderRow }) {
  const { t } = useTranslation();
  const hiddenCount = items.length - MAXIMUM_ROW_COUNT;
  return (
    <>
      <RowGroup>{items.slice(0, MAXIMUM_ROW_COUNT).map(renderRow)}</RowGroup>
      {hiddenCount > 0 && (
        <Text variant="secondary" color="textSecondary" align="center">
          {t('sync.moreCount', { count: hiddenCount })}
        </Text>
      )}
    </>
  );
}
