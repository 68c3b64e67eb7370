import { setTimeout as sleep } from 'node:timers/promises';
import fc from 'fast-check';

import { createFakeServices } from '@test/fakes/createFakeServices';

import type { ActionContext } from './actionContext';
import { EVENT_ACTIONS } from './eventActions';
import { expectValidLaunch } from './invariants';
import { INVENTORY_ACTIONS } from './inventoryActions';
import { createRandom, type Random } from './random';
import { launchSimulation, type Simulation } from './simulation';
import { STORAGE_ACTIONS } from './storageActions';

// A longer run, which also prints what it reached:
// MODEL_SEQUENCE_COUNT=10000 MODEL_SEED=7 npx jest test/faults/model
const SEQUENCE_COUNT = Number(process.env.MODEL_SEQUENCE_COUNT ?? 100);
const SEED = Number(process.env.MODEL_SEED ?? 20270601);
const STEP_COUNT = 80;
const TIMEOUT_MS = SEQUENCE_COUNT * 1_000;

const ACTIONS = { ...INVENTORY_ACTIONS, ...EVENT_ACTIONS, ...STORAGE_ACTIONS };
const WEIGHTED_ACTION_NAMES = Object.entries(ACTIONS).flatMap(
  ([name, { weight }]) => Array(weight).fill(name),
);
const DEEP_STATE_NAMES = [
  'reopenAfterWriteOff',
  'reopenWithDeletedItem',
  'closeAgainAfterRepair',
  'closeWithUnsentLine',
  'importPastOneTransaction',
  'actionDuringWrite',
  'writeFailed',
  'restartAfterKill',
];

const countsByName: Record<string, number> = {};

function countState(name: string) {
  countsByName[name] = (countsByName[name] ?? 0) + 1;
}

function scheduleFaults(
  simulation: Simulation,
  random: Random,
  isModal = false,
) {
  const maxSkipCount = isModal ? 25 : 5;
  if (random.isChosen(isModal ? 25 : 8)) {
    simulation.scheduleFailures(
      random.getInteger(0, maxSkipCount),
      random.getInteger(1, 4),
    );
  }
  if (random.isChosen(isModal ? 25 : 3)) {
    simulation.scheduleKill(random.getInteger(0, maxSkipCount));
  }
}

/** Each seed is one step: an action, its faults, and possibly a restart. */
async function runSequence(stepSeeds: number[]) {
  const backupArchives = [];
  const pendingActions = new Set<Promise<void>>();
  let simulation = await launchSimulation(createFakeServices());
  let screenState: ActionContext['screenState'] = {};

  async function settleActions() {
    await Promise.all(pendingActions);
    pendingActions.clear();
  }

  async function restartApp() {
    await settleActions();
    countState(simulation.isKilled() ? 'restartAfterKill' : 'restart');
    const { device, allowedStates } = simulation.stop();
    simulation = await launchSimulation(device);
    screenState = {};
    await expectValidLaunch(simulation, allowedStates);
  }

  /** Returns false when the chosen action has no target in the current records. */
  async function startAction(random: Random) {
    const name = random.pickValue(WEIGHTED_ACTION_NAMES);
    const { run, isModal } = ACTIONS[name];
    if (isModal) {
      await settleActions();
    }
    const records = simulation.getRecords();
    const result = run({
      simulation,
      records,
      random,
      backupArchives,
      screenState,
      countState,
    });
    if (!result) {
      return false;
    }
    scheduleFaults(simulation, random, isModal);
    if (pendingActions.size > 0) {
      countState('actionDuringWrite');
    }
    pendingActions.add(
      result.then(status => countState(status === 'saved' ? name : status)),
    );
    // An export reads photo files, so nothing can be edited while it runs.
    if (name === 'exportBackup' || random.isChosen(70)) {
      await settleActions();
    }
    return true;
  }

  for (const seed of stepSeeds) {
    const random = createRandom(seed);
    let hasStarted = false;
    while (!hasStarted) {
      hasStarted = await startAction(random);
    }
    // Lets the pending writes advance partway.
    for (let count = random.getInteger(0, 20); count > 0; count -= 1) {
      await Promise.resolve();
    }
    if (simulation.isKilled() || random.isChosen(2)) {
      await restartApp();
    }
  }
  await restartApp();
  // Runs the timers that keep the stopped stores in memory.
  await sleep();
}

test(
  'random actions, failed writes and kills never lose confirmed data',
  async () => {
    const stepSeeds = fc.array(fc.noShrink(fc.noBias(fc.nat())), {
      minLength: STEP_COUNT,
      maxLength: STEP_COUNT,
    });
    await fc.assert(fc.asyncProperty(stepSeeds, runSequence), {
      seed: SEED,
      numRuns: SEQUENCE_COUNT,
    });

    if (process.env.MODEL_SEQUENCE_COUNT) {
      process.stdout.write(`${JSON.stringify(countsByName)}\n`);
    }
    const unreachedNames = [
      ...Object.keys(ACTIONS),
      ...DEEP_STATE_NAMES,
    ].filter(name => !countsByName[name]);
    expect(unreachedNames).toEqual([]);
  },
  TIMEOUT_MS,
);
