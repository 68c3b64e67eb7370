import { createAppSelector, selectKitsById } from '@app/redux/selectors';
import { createSearchEntry, sortByName } from '@data/search';

export const selectKits = createAppSelector([selectKitsById], kitsById =>
  sortByName(Object.values(kitsById)),
);

export const selectKitSearchEntries = createAppSelector([selectKits], kits =>
  kits.map(kit => createSearchEntry(kit, [kit.name])),
);
