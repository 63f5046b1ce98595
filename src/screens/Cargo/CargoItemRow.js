import { useTranslation } from 'react-i18next';

import CargoIcon from '../../components/artwork/CargoIcon';
import ListRow from '../../components/ListRow';
import Stepper from '../../components/Stepper';
import { useIsNarrowWindow } from '../../hooks/useIsNarrowWindow';
import { useConfig } from '../../hooks/useReferenceData';
import { setCargoCount, useDraftStore } from '../../stores/draftStore';

/** @param {{ item: import('../../domain/cargoCatalog').CatalogItem }} props */
export default function CargoItemRow({ item }) {
  const { t } = useTranslation();
  const { maxCargoItemCount } = useConfig();
  const hasIcon = !useIsNarrowWindow();
  const count = useDraftStore((draft) => draft.cargoCounts[item.id] ?? 0);
  const name = t(`cargo.items.${item.id}`);
  const [length, width, height] = item.sizeCm;
  const dimensions = t('units.dimensions', { length, width, height });

  return (
    <ListRow
      title={name}
      subtitle={item.isUprightOnly ? t('cargo.upright', { dimensions }) : dimensions}
      leading={hasIcon && <CargoIcon itemId={item.id} isActive={count > 0} />}
      trailing={
        <Stepper
          value={count}
          max={maxCargoItemCount}
          decrementLabel={t('cargo.remove', { item: name })}
          incrementLabel={t('cargo.add', { item: name })}
          onChange={(nextCount) => setCargoCount(item.id, nextCount)}
        />
      }
    />
  );
}
