import { getDraftPhotoPath } from '@app/services/paths';
import type { UndoInput } from '@data/events/undo';
import type { BusinessRecords } from '@data/records';
import type { Photo } from '@data/schema';
import { buildPhoto } from '@test/builders';

import type { Random } from './random';
import type { Simulation } from './simulation';

export interface ActionContext {
  simulation: Simulation;
  records: BusinessRecords;
  random: Random;
  /** Lasts across restarts. */
  backupArchives: Uint8Array[];
  /** Lasts until the next restart. */
  screenState: { undoInput?: UndoInput; repeatSave?: () => Promise<string> };
  /** Counts a state that only a long sequence reaches. */
  countState: (name: string) => void;
}

export interface Action {
  weight: number;
  /** Its screen is reached only after earlier saves have settled. */
  isModal?: boolean;
  /** Resolves to the save status. Returns nothing when it has no target. */
  run: (context: ActionContext) => Promise<string> | undefined;
}

const FOCUS_ITEM_COUNT = 5;

/** Picks among few items, so that events compete for the same stock. */
export function pickItem({ records, random }: ActionContext) {
  return random.pickValue(
    Object.values(records.items).slice(0, FOCUS_ITEM_COUNT),
  );
}

export function pickEntries(context: ActionContext) {
  return Array.from({ length: context.random.getInteger(1, 3) }, () =>
    pickItem(context),
  ).flatMap(item =>
    item ? { itemId: item.id, qty: context.random.getInteger(1, 6) } : [],
  );
}

/** The file's content is the photo's id, which a restore does not change. */
export function createDraftPhoto({ simulation: { services } }: ActionContext) {
  const photo = buildPhoto({ id: services.createId() });
  services.files.setBytes(
    getDraftPhotoPath(services.files, photo.fileUri),
    Buffer.from(photo.id),
  );
  return photo;
}

export function editPhotos(photos: Photo[], context: ActionContext) {
  const { random } = context;
  return [
    ...photos.filter(() => random.isChosen(60)),
    ...Array.from({ length: random.getInteger(0, 2) }, () =>
      createDraftPhoto(context),
    ),
  ];
}

/** Applies a rule as an editor does, which can send the same input again. */
export function submitRule(context: ActionContext, rule, input) {
  context.screenState.repeatSave = () =>
    context.simulation.applyRule(rule, input);
  return context.screenState.repeatSave();
}
