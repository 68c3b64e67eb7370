import { addItemPhoto } from '@app/features/photos/addItemPhoto';
import { dismissBackupReminder } from '@data/backup/reminder';
import {
  deleteCategory,
  moveCategory,
  saveCategory,
} from '@data/categories/editing';
import { CONDITIONS, getPendingQty } from '@data/conditions/pending';
import { reportCondition } from '@data/conditions/reportCondition';
import {
  markAllCleaned,
  resolveCondition,
  writeOffUnits,
} from '@data/conditions/resolveCondition';
import { archiveItem, deleteItem, restoreItem } from '@data/items/removeItem';
import { saveItem } from '@data/items/saveItem';
import { deleteKit, saveKit } from '@data/kits/editing';
import { updateSettings } from '@data/settings';

import {
  type Action,
  type ActionContext,
  createDraftPhoto,
  editPhotos,
  pickEntries,
  pickItem,
  submitRule,
} from './actionContext';

export const NAMES = [
  'Arch',
  'arch',
  ' Café sign ',
  '=1+1',
  '花 🎈',
  'Props',
  'constructor',
  'x'.repeat(80),
];

function pickCategoryId({ records, random }: ActionContext) {
  return random.pickValue(Object.keys(records.categories));
}

function submitItem(context: ActionContext, item?) {
  const { random, simulation } = context;
  return submitRule(context, saveItem, {
    itemId: item?.id ?? simulation.services.createId(),
    isNew: !item,
    photos: editPhotos(item?.photos ?? [], context),
    values: {
      name: random.pickValue(NAMES),
      categoryId: pickCategoryId(context),
      newCategoryName: random.isChosen(20)
        ? random.pickValue(NAMES)
        : undefined,
      totalQty: random.pickValue([undefined, 1, 3, 10, 99_999]),
      replacementValue: random.pickValue(['', '12,50', '$1,200']),
      storageLocation: random.pickValue(['', 'Bay A']),
      tags: item?.tags ?? [],
      tagText: random.pickValue(['', 'oak, tall']),
      notes: random.pickValue(['', ' Two\npieces ']),
    },
  });
}

function createItemAction(weight: number, run): Action {
  return {
    weight,
    run(context) {
      const item = pickItem(context);
      return item && run(context, item);
    },
  };
}

function createResolutionAction(weight: number, rule): Action {
  return {
    weight,
    run(context) {
      const { random, records } = context;
      const record = random.pickValue(
        Object.values(records.conditionRecords).filter(
          candidate => getPendingQty(candidate) > 0,
        ),
      );
      return (
        record &&
        submitRule(context, rule, {
          record,
          qty: random.getInteger(1, getPendingQty(record)),
        })
      );
    },
  };
}

function createRuleAction(
  weight: number,
  rule,
  createInput: (context: ActionContext) => unknown,
): Action {
  return {
    weight,
    run: context => submitRule(context, rule, createInput(context)),
  };
}

export const INVENTORY_ACTIONS: Record<string, Action> = {
  createItem: { weight: 3, run: submitItem },
  editItem: createItemAction(4, submitItem),
  addItemPhoto: createItemAction(2, (context, item) =>
    context.simulation.applyRule(addItemPhoto, {
      itemId: item.id,
      photo: createDraftPhoto(context),
    }),
  ),
  archiveItem: createItemAction(1, (context, item) =>
    submitRule(context, archiveItem, item.id),
  ),
  restoreItem: createItemAction(1, (context, item) =>
    submitRule(context, restoreItem, item.id),
  ),
  deleteItem: createItemAction(3, (context, item) =>
    submitRule(context, deleteItem, item.id),
  ),
  reportCondition: createItemAction(1, (context, item) =>
    submitRule(context, reportCondition, {
      conditionRecordId: context.simulation.services.createId(),
      itemId: item.id,
      condition: context.random.pickValue(CONDITIONS),
      qty: context.random.getInteger(0, 3),
    }),
  ),
  resolveCondition: createResolutionAction(5, resolveCondition),
  writeOffUnits: createResolutionAction(10, writeOffUnits),
  markAllCleaned: createRuleAction(1, markAllCleaned, () => undefined),
  saveCategory: createRuleAction(1, saveCategory, context => {
    const isNew = context.random.isChosen(50);
    return {
      isNew,
      categoryId: isNew
        ? context.simulation.services.createId()
        : pickCategoryId(context),
      name: context.random.pickValue(NAMES),
    };
  }),
  moveCategory: createRuleAction(1, moveCategory, context => ({
    categoryId: pickCategoryId(context),
    offset: context.random.pickValue([-1, 1]),
  })),
  deleteCategory: createRuleAction(1, deleteCategory, context => ({
    categoryId: pickItem(context)?.categoryId ?? pickCategoryId(context),
    destinationId: pickCategoryId(context),
  })),
  saveKit: createRuleAction(2, saveKit, context => {
    const { random, records, simulation } = context;
    const kitId = random.pickValue([undefined, ...Object.keys(records.kits)]);
    return {
      isNew: !kitId,
      kit: {
        id: kitId ?? simulation.services.createId(),
        name: random.pickValue(NAMES),
        entries: pickEntries(context),
      },
    };
  }),
  deleteKit: {
    weight: 1,
    run(context) {
      const kitId = context.random.pickValue(Object.keys(context.records.kits));
      return kitId && submitRule(context, deleteKit, kitId);
    },
  },
  updateSettings: createRuleAction(2, updateSettings, context => ({
    businessName: context.random.pickValue(NAMES),
    turnaroundDays: context.random.getInteger(0, 2),
    logoUri: context.random.isChosen(60)
      ? createDraftPhoto(context).fileUri
      : undefined,
  })),
  dismissBackupReminder: createRuleAction(
    1,
    dismissBackupReminder,
    () => undefined,
  ),
};
